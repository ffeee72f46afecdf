const { expect, test } = require('./support/detailFixtures');
const { holdRequests } = require('./support/holdRequests');
const { readSharedFile } = require('./support/logbookScenario');

const EXPORTED_PLACE = 'Harbour';
const OTHER_PLACE = 'Summit';

let fileNames;
test.beforeEach(({ page }) => {
  fileNames = [];
  page.on('download', download => fileNames.push(download.suggestedFilename()));
});

const addDriveTo = (logger, carId, endAddress) =>
  logger.addDrive(carId, { startAddress: 'Home', endAddress });

/** Ends on the dashboard of the car to export. `link` opens the other car. */
async function launchWithOtherCar({ app, startLogger }) {
  const logger = await startLogger({
    carNames: ['Pebble', 'Comet'],
    driveCount: 0,
  });
  addDriveTo(logger, 1, OTHER_PLACE);
  addDriveTo(logger, 2, EXPORTED_PLACE);
  await app.launchWithServer(logger);
  const link = await app.readWidgetLink();
  await app.pressButton('Car');
  await app.pressButton('Comet');
  return { logger, link };
}

/** Ends on the dashboard of the server to export. `link` opens the other server. */
async function launchWithOtherServer({ app, startLogger }) {
  const otherLogger = await startLogger({ driveCount: 0 });
  const logger = await startLogger({ carNames: ['Comet'], driveCount: 0 });
  addDriveTo(otherLogger, 1, OTHER_PLACE);
  addDriveTo(logger, 1, EXPORTED_PLACE);
  await app.launchWithServer(otherLogger);
  const link = await app.readWidgetLink();
  await app.addServer(logger, { name: 'Cabin' });
  return { logger, link };
}

/** Starts an export, and opens `link` while `logger` holds its responses. */
async function interruptExport({ app, logger, link }, buttonName) {
  const resumeRequests = holdRequests(logger);
  await app.pressButton(buttonName);
  await expect(
    app.getByRole('progressbar', 'Preparing the file'),
  ).toBeVisible();
  await app.openUrl(link);
  await expect(app.getButton('Car')).toContainText('Pebble');
  resumeRequests();
}

async function expectOnlyNextExportShared({ app, page }) {
  await app.pressButton('Drives');
  const { name, text } = await readSharedFile({ app, page }, 'Export CSV');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(fileNames).toEqual([name]);
  expect(text).toContain(OTHER_PLACE);
  expect(text).not.toContain(EXPORTED_PLACE);
}

for (const [target, launchApp] of [
  ['car', launchWithOtherCar],
  ['server', launchWithOtherServer],
]) {
  test(`a link to another ${target} cancels a CSV export`, async ({
    app,
    detail,
    page,
    startLogger,
  }) => {
    const { logger, link } = await launchApp({ app, startLogger });
    await app.pressButton('Drives');
    await expect(detail.getRow(`Home → ${EXPORTED_PLACE}`)).toBeVisible();

    await interruptExport({ app, logger, link }, 'Export CSV');

    await expectOnlyNextExportShared({ app, page });
  });

  test(`a link to another ${target} cancels a GPX export`, async ({
    app,
    detail,
    page,
    startLogger,
  }) => {
    const { logger, link } = await launchApp({ app, startLogger });
    await detail.openRow('Drives', `Home → ${EXPORTED_PLACE}`);
    await expect(detail.getChart('Speed')).toBeVisible();

    await interruptExport({ app, logger, link }, 'Export GPX');

    await expectOnlyNextExportShared({ app, page });
  });
}
