const { expect, test } = require('./support/fixtures');
const { scrollListToEnd } = require('./support/scrollList');

const NOW = Date.parse('2027-01-20T15:00:00Z');

async function openDrives({ page, app, startLogger }, options, prepareLogger) {
  const logger = await startLogger({ now: NOW, ...options });
  prepareLogger?.(logger);
  await page.clock.setSystemTime(NOW);
  await app.launchWithServer(logger);
  await app.waitForSync();
  await app.pressButton('Drives');
  return logger;
}

function buildDrive(startText, fields) {
  const startAt = Date.parse(startText);
  return {
    startAt,
    endAt: startAt + 20 * 60000,
    distanceKm: 10,
    energyKwh: 2,
    ...fields,
  };
}

function addThreeDrives(logger) {
  logger.addDrive(
    1,
    buildDrive('2026-12-10T09:00:00+01:00', { endAddress: 'Zürich' }),
  );
  logger.addDrive(
    1,
    buildDrive('2027-01-19T08:00:00+01:00', {
      distanceKm: 0.4,
      energyKwh: 0.1,
    }),
  );
  logger.addDrive(1, buildDrive('2027-01-19T23:50:00+01:00'));
}

test('Acceptance check 6: Long list', async ({ page, app, startLogger }) => {
  test.slow();
  await openDrives({ page, app, startLogger }, { driveCount: 3000 });
  const footer = app.getText(/drives shown$/);
  const shownCounts = new Set();
  while (!shownCounts.has(3000)) {
    shownCounts.add(Number((await footer.textContent()).replace(/\D/g, '')));
    await scrollListToEnd(page);
  }
  expect([...shownCounts].slice(0, 2)).toEqual([50, 100]);
  expect([...shownCounts].filter(count => count % 50 !== 0)).toEqual([]);
  expect(await page.getByRole('button').count()).toBeLessThan(100);
});

test('Acceptance check 8: Offline', async ({ page, app, startLogger }) => {
  await app.launchWithServer(await startLogger());
  await app.waitForSync();
  await app.setSwitches({ isAirplaneMode: true });
  await page.reload();
  await expect(app.getText('60%')).toBeVisible();
  await expect(app.getText('Offline')).toBeVisible();
  await app.pressButton('Drives');
  await expect(app.getText('150 Wh/km').first()).toBeVisible();
  await expect(app.getText('Offline')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Charges');
  await expect(app.getText('40.0 kWh')).toBeVisible();
});

test("a drive across midnight counts toward its start day on the phone's clock", async ({
  page,
  app,
  startLogger,
}) => {
  await openDrives(
    { page, app, startLogger },
    { driveCount: 0, timeZone: 'America/Los_Angeles' },
    addThreeDrives,
  );
  await expect(app.getText('Yesterday').first()).toBeVisible();
  await expect(app.getText('10.4 km · 2.1 kWh').first()).toBeVisible();
  await expect(app.getText('23:50')).toBeVisible();
});

test('the day header stays at the top while its rows scroll', async ({
  page,
  app,
  startLogger,
}) => {
  await openDrives({ page, app, startLogger }, { driveCount: 0 }, logger => {
    for (let hour = 0; hour < 24; hour++) {
      logger.addDrive(1, { startAt: Date.UTC(2027, 0, 18, 23 + hour) });
    }
  });
  await expect(app.getText('24 drives shown')).toBeAttached();
  // The pinned header is a copy that follows the list's own.
  const header = app.getByRole('heading', 'Yesterday').last();
  const initialY = (await header.boundingBox()).y;

  await scrollListToEnd(page);

  await expect(app.getText('24 drives shown')).toBeInViewport();
  await expect(header).toBeInViewport({ ratio: 1 });
  expect((await header.boundingBox()).y).toBeLessThanOrEqual(initialY);
});

test('the list requests no drive detail', async ({
  page,
  app,
  startLogger,
}) => {
  const logger = await openDrives({ page, app, startLogger });
  await expect(app.getText('50 drives shown')).toBeAttached();
  expect(
    logger.requests.filter(request => /drives\/\d/.test(request.url)),
  ).toEqual([]);
});

test('a car without drives says so', async ({ page, app, startLogger }) => {
  await openDrives({ page, app, startLogger }, { driveCount: 0 });
  await expect(app.getText('No drives recorded yet')).toBeVisible();
});

test.describe('filters', () => {
  test.beforeEach(({ page, app, startLogger }) =>
    openDrives({ page, app, startLogger }, { driveCount: 0 }, addThreeDrives),
  );

  test('hide short drives', async ({ app }) => {
    await app.getByRole('checkbox', 'Over 1 km').click();
    await expect(app.getText('2 drives shown')).toBeVisible();
  });

  test('match a place', async ({ app }) => {
    await app.pressButton('Search places');
    await app.getField('Place').fill(' zurich');
    await expect(app.getText('1 drive shown')).toBeVisible();
  });

  test('take a preset range', async ({ app }) => {
    await app.pressButton('All dates');
    await app.chooseOption('Last month');
    await expect(app.getText('1 drive shown')).toBeVisible();
  });

  test('take a range from the calendar', async ({ page, app }) => {
    await app.pressButton('All dates');
    await app.pressButton('Choose from a calendar');
    await page.getByTestId('react-native-paper-dates-day-2027-0-12').click();
    await page.getByTestId('react-native-paper-dates-day-2027-0-19').click();
    await app.pressButton('Apply');
    await expect(app.getText('2 drives shown')).toBeVisible();
  });
});

test('a drive appears in the open list when it ends', async ({
  page,
  app,
  startLogger,
}) => {
  const logger = await startLogger({ driveCount: 0 });
  logger.setCarState(1, 'driving');
  await page.clock.install();
  await app.launchWithServer(logger);
  await app.waitForSync();
  await app.pressButton('Drives');
  logger.setCarState(1, 'online');
  await page.clock.fastForward(10000);
  await expect(app.getText('1 drive shown')).toBeVisible();
});

test('unreadable drives are counted above the rest', async ({
  page,
  app,
  startLogger,
}) => {
  await openDrives({ page, app, startLogger }, { driveCount: 20 }, logger =>
    logger.updateDrive(1, logger.getDrives(1)[4].id, { isUnreadable: true }),
  );
  await expect(app.getText('The server could not read 1 drive')).toBeVisible();
  await expect(app.getText('19 drives shown')).toBeAttached();
});

test('a dead database is an error above the cached drives', async ({
  page,
  app,
  startLogger,
}) => {
  const logger = await openDrives(
    { page, app, startLogger },
    { driveCount: 20 },
  );
  logger.updateSettings({ fault: 'databaseDown' });
  await app.pressButton('Refresh');
  await expect(
    app.getText('The server was reached, but failed'),
  ).toBeInViewport();
  await expect(app.getText('20 drives shown')).toBeAttached();
});

test('the newest drives show while older ones are still syncing', async ({
  app,
  startLogger,
}) => {
  const logger = await startLogger({ driveCount: 3000 });
  logger.setInterceptor(
    (request, response, next) => request.url.includes('endDate') || next(),
  );
  await app.launchWithServer(logger);
  await app.pressButton('Drives');
  await expect(app.getText('150 Wh/km').first()).toBeVisible();
  await expect(
    app.getByRole('progressbar', 'Reading your history'),
  ).toBeVisible();
});

test('offline, the list names the dates past the cached drives', async ({
  page,
  app,
  startLogger,
}) => {
  await openDrives(
    { page, app, startLogger },
    { driveCount: 5600, density: 'dense' },
  );
  await app.setSwitches({ isAirplaneMode: true });
  await app.pressButton('Search places');
  await app.getField('Place').fill('nowhere');
  await expect(app.getText(/^Not on this device: .* 2024/)).toBeVisible();
});

test('narrowing the window keeps the open drive', async ({
  page,
  app,
  startLogger,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openDrives({ page, app, startLogger });
  await page.getByRole('button', { name: /Home → Market.*12\.0\skm/ }).click();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(app.getByRole('heading', 'Drives')).toBeHidden();
  await expect(app.getByRole('heading', 'Home → Market')).toBeVisible();
});

test('an earlier server error is hidden while there is no network', async ({
  page,
  app,
  startLogger,
}) => {
  const logger = await openDrives({ page, app, startLogger });
  logger.updateSettings({ fault: 'unauthorized' });
  await app.pressButton('Refresh');
  await expect(app.getText(/HTTP 401/)).toBeVisible();

  await app.setSwitches({ isAirplaneMode: true });

  await expect(app.getText(/HTTP 401/)).toBeHidden();
});
