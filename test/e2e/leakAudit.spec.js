const { TEST_LOGINS } = require('../../dev/testLogins');
const { createAppDriver } = require('./support/createAppDriver');
const { expect, test } = require('./support/fixtures');
const { startLeakAudit } = require('./support/leakAudit');
const { readSharedFile } = require('./support/logbookScenario');

const { secret } = TEST_LOGINS.bearer;

test('the audit finds a secret that was in memory before a relaunch', async ({
  page,
  baseURL,
  loggersByOrigin,
  startLogger,
}) => {
  const app = createAppDriver(page);
  const assertNothingLeaked = await startLeakAudit({
    page,
    app,
    baseURL,
    loggersByOrigin,
  });
  const logger = await startLogger({ driveCount: 0, carNames: [secret] });
  logger.addDrive(1, { endAddress: secret });
  await app.launchWithServer(logger);
  await app.waitForSync();
  logger.setInterceptor((request, response, next) =>
    request.path.endsWith('/status')
      ? response.json({ error: secret })
      : next(),
  );
  await app.pressButton('Refresh');
  await expect(app.getText('No live data for this car')).toBeVisible();
  await app.pressButton('Drives');
  await app.pressButton('Search places');
  await app.getField('Place').fill(`not ${secret}`);
  await expect(app.getButton(/^Home →/)).toBeHidden();
  await app.pressButton('Close search');
  await expect(app.getButton(/^Home →/)).toBeVisible();
  await readSharedFile({ app, page }, 'Export CSV');
  await page.reload();

  await expect(assertNothingLeaked()).rejects.toThrow(
    'Secret found in: reduxStates,queryKeys,queryErrors,glances,exportedFiles,storage',
  );
});

test("the audit finds another logger's secret in a request header", async ({
  page,
  baseURL,
  loggersByOrigin,
  startLogger,
}) => {
  const app = createAppDriver(page);
  const assertNothingLeaked = await startLeakAudit({
    page,
    app,
    baseURL,
    loggersByOrigin,
  });
  const logger = await startLogger({ driveCount: 0, auth: 'header' });
  await app.launchWithServer(logger, { login: { secret } });
  await expect(app.getButton('Edit credentials')).toBeVisible();

  await expect(assertNothingLeaked()).rejects.toThrow(
    "A logger received another logger's secret",
  );
});
