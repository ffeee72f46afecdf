const { TEST_LOGINS } = require('../../dev/testLogins');
const { expect, test } = require('./support/fixtures');

async function openEditor(page, app) {
  await page.goto('/');
  await app.pressButton('Add server');
}

async function openServerList(app) {
  await app.pressButton('Switch server');
  await app.pressButton('Manage servers');
}

test('Acceptance check 1: Empty start', async ({ page, app }) => {
  await page.goto('/');
  await expect(page.getByRole('button')).toHaveText(['Add server']);
  expect(await app.readStorage()).toEqual({});
});

test('Acceptance check 2: Valid server', async ({ page, app, startLogger }) => {
  await openEditor(page, app);
  await app.fillServerForm(await startLogger({ auth: 'basic' }));
  await app.pressButton('Test connection');
  await expect(app.getText('1 car found')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getButton('Car')).toContainText('Pebble');
});

test('Acceptance check 3: Wrong password', async ({
  page,
  app,
  startLogger,
}) => {
  await openEditor(page, app);
  await app.fillServerForm(await startLogger({ auth: 'basic' }), {
    login: { secret: 'wrong' },
  });
  await app.pressButton('Test connection');
  await expect(app.getText('Authentication failed (HTTP 401)')).toBeVisible();
  await expect(app.getText(/You can still save this server/)).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getButton('Edit credentials')).toBeVisible();
});

test('Acceptance check 9: Server switch', async ({
  page,
  app,
  startLogger,
}) => {
  // The logins differ, so that the audit detects one sent to the other server.
  const firstLogger = await startLogger({ auth: 'header' });
  const secondLogger = await startLogger({
    auth: 'bearer',
    carNames: ['Comet'],
    seed: 2,
  });
  secondLogger.setStatus(1, { batteryLevel: 33 });
  await app.launchWithServer(firstLogger);
  await app.addServer(secondLogger, { name: 'Cabin' });
  await app.switchServer('Garage');
  await expect(app.getText('60%')).toBeVisible();
  await page.evaluate(() => {
    window.textsAfterSwitch = [];
    new MutationObserver(() => {
      if (
        document
          .querySelector('[aria-label="Switch server"]')
          ?.textContent.includes('Cabin')
      ) {
        window.textsAfterSwitch.push(document.body.textContent);
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });

  await app.switchServer('Cabin');

  await expect(app.getButton('Car')).toContainText('Comet');
  await expect(app.getText('33%')).toBeVisible();
  expect(await page.evaluate(() => window.textsAfterSwitch.join())).not.toMatch(
    /Pebble|60%/,
  );
});

test("a switch cancels the old server's requests", async ({
  app,
  startLogger,
}) => {
  const stalledLogger = await startLogger();
  const openResponses = new Set();
  stalledLogger.setInterceptor((request, response) => {
    openResponses.add(
      response.on('close', () => openResponses.delete(response)),
    );
  });
  await app.launchWithServer(await startLogger());
  await app.addServer(stalledLogger, { name: 'Cabin' });
  await expect.poll(() => openResponses.size).toBeGreaterThan(0);
  await app.switchServer('Garage');
  await expect.poll(() => openResponses.size, { timeout: 8000 }).toBe(0);
});

for (const auth of ['accessProxy', 'bearer', 'header']) {
  test(`connects with auth method ${auth}`, async ({ app, startLogger }) => {
    await app.launchWithServer(await startLogger({ auth }));
    await expect(app.getText('60%')).toBeVisible();
  });
}

test('a login typed into the address moves to the keychain', async ({
  page,
  app,
  startLogger,
}) => {
  const { host } = new URL((await startLogger({ auth: 'basic' })).url);
  await openEditor(page, app);
  await app.getField('Name').fill('Garage');
  await app
    .getField('Server URL')
    .fill(
      ` ${TEST_LOGINS.basic.username}:${TEST_LOGINS.basic.secret}@${host}/api/ `,
    );
  await app.pressButton('Save');
  await expect(app.getText('60%')).toBeVisible();
});

test('a login left in the address does not replace the hosted token', async ({
  page,
  app,
}) => {
  await openEditor(page, app);
  await app.getField('Server URL').fill('owner:password@127.0.0.1');
  await app.chooseOption('Hosted service');
  await app.getField('API token').fill('hosted-token');
  await app.pressButton('Save');
  await expect(app.getText('Fill in this field.').first()).toBeVisible();
  await expect(app.getField('API token')).toHaveValue('hosted-token');
});

test('a LAN http address shows a warning', async ({ page, app }) => {
  await openEditor(page, app);
  await app.getField('Server URL').fill('http://127.0.0.1');
  await expect(app.getText(/Plain http is not encrypted/)).toBeVisible();
});

test('leaving the editor asks before discarding typed text', async ({
  page,
  app,
}) => {
  await openEditor(page, app);
  await app.getField('Name').fill('Garage');
  await app.pressButton('Back');
  await app.pressButton('Cancel');
  await expect(app.getField('Name')).toHaveValue('Garage');
});

test('corrected credentials survive a relaunch', async ({
  page,
  app,
  startLogger,
}) => {
  const logger = await startLogger({ auth: 'basic' });
  await app.launchWithServer(logger, { login: { secret: 'wrong' } });
  await app.pressButton('Edit credentials');
  await app.getField('Password').fill(TEST_LOGINS.basic.secret);
  await app.pressButton('Save');
  await expect(app.getText('60%')).toBeVisible();
  logger.setStatus(1, { batteryLevel: 59 });
  await page.reload();
  await expect(app.getText('59%')).toBeVisible();
});

test('editing the address to another host asks for the secret again', async ({
  app,
  startLogger,
}) => {
  const otherLogger = await startLogger();
  await app.launchWithServer(await startLogger({ auth: 'bearer' }));
  await openServerList(app);
  await app.pressButton('Edit Garage');
  await app.getField('Server URL').fill(otherLogger.url);
  await app.pressButton('Test connection');
  await expect(app.getText('Fill in this field.')).toBeVisible();
  expect(otherLogger.requests).toEqual([]);
});

test('swiping a server reveals its actions', async ({
  page,
  app,
  startLogger,
}) => {
  await app.launchWithServer(await startLogger());
  await openServerList(app);
  const { x, y, width } = await page
    .getByRole('radio', { name: 'Garage' })
    .boundingBox();
  const devTools = await page.context().newCDPSession(page);
  // Nothing on screen shows when the row is ready for a swipe, so it is repeated.
  await expect(async () => {
    for (let distance = 0; distance <= 220; distance += 20) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: distance === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + width - 10 - distance, y: y + 20 }],
      });
    }
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await app.getText('Edit').click({ timeout: 3000 });
  }).toPass();
  await expect(app.getField('Name')).toHaveValue('Garage');
});

test('deleting the last server returns to Welcome', async ({
  app,
  startLogger,
}) => {
  await app.launchWithServer(await startLogger());
  await openServerList(app);
  await app.pressButton('Delete Garage');
  await expect(app.getText(/tags, notes, trip names and prices/)).toBeVisible();
  await app.pressButton('Delete');
  await expect(app.getText('You need a logger server')).toBeVisible();
});

test('a server with no cars says so', async ({ app, startLogger }) => {
  await app.launchWithServer(await startLogger({ carNames: [] }));
  await expect(app.getText('No cars on this server')).toBeVisible();
});

test('the editor says that the API token does not protect reads', async ({
  page,
  app,
}) => {
  await openEditor(page, app);
  await app.chooseOption('Bearer token');
  await expect(
    app.getText(/API token does not protect your data/),
  ).toBeVisible();
});
