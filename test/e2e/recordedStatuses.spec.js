const { mutateJson } = require('../support/mutateJson');
const {
  readRecording,
  readRecordingText,
  recordingIndex,
} = require('../support/recordings');
const { getTile, showAllTiles } = require('./support/dashboard');
const { expect, test: baseTest } = require('./support/fixtures');
const { expectValidScreen, trackRequests } = require('./support/validScreen');

const STATUS_RECORDINGS = recordingIndex.filter(({ request }) =>
  request?.endsWith('/status'),
);
const ROUTE_FILE = 'km/status-driving-with-route.json';

const findRecording = fileName =>
  STATUS_RECORDINGS.find(({ file }) => file === fileName);

const test = baseTest.extend({
  /** `replayStatus(fileName, body)` refreshes all 13 tiles from a recording, at its time. */
  async replayStatus({ page, app, startLogger }, provide) {
    const waitForIdle = trackRequests(page);

    const now = Date.parse(findRecording(ROUTE_FILE).recordedAt);
    const logger = await startLogger({ driveCount: 20, now });
    await page.clock.install({ time: now });
    await app.launchWithServer(logger);
    await showAllTiles(app);

    await provide(async (fileName, body = readRecordingText(fileName)) => {
      const { status, recordedAt } = findRecording(fileName);
      let isServed = false;
      await page.clock.setSystemTime(new Date(recordedAt));
      logger.setInterceptor((request, response, next) => {
        if (!request.path.endsWith('/status')) {
          return next();
        }
        isServed = true;
        return response.status(status).type('json').send(body);
      });
      await app.pressButton('Refresh');
      await expect.poll(() => isServed, { intervals: [20] }).toBe(true);
      await waitForIdle();
    });
  },
});

async function expectValidTiles(page, description) {
  await expect(page.getByTestId('tile'), description).toHaveCount(13);
  await expect(page.locator('#root'), description).not.toContainText(
    'dashboard.',
  );
  await expectValidScreen(page, description);
}

test('every recorded status gives valid tiles', async ({
  page,
  replayStatus,
}) => {
  test.slow();
  expect(STATUS_RECORDINGS).not.toEqual([]);
  for (const { file } of STATUS_RECORDINGS) {
    await replayStatus(file);
    await expectValidTiles(page, file);
  }
});

for (const fileName of [ROUTE_FILE, 'mi/status-charging-ac.json']) {
  test(`mutations of ${fileName} give valid tiles`, async ({
    page,
    replayStatus,
  }) => {
    test.slow();
    const mutations = mutateJson(readRecording(fileName), {
      count: 25,
      seed: 1,
    });
    for (const { path, body } of mutations) {
      await replayStatus(fileName, JSON.stringify(body));
      await expectValidTiles(page, path);
    }
  });
}

test('a car never seen awake is not shown as unlocked or closed', async ({
  app,
  replayStatus,
}) => {
  await replayStatus('km/status-asleep-never-seen-awake.json');
  await expect(getTile(app, 'Lock and odometer')).toContainText('Lock unknown');
  await expect(getTile(app, 'Doors and windows')).toContainText('Not reported');
});

test('a car without data has no battery level or position', async ({
  app,
  replayStatus,
}) => {
  await replayStatus('km/status-unavailable-car-2.json');
  await expect(getTile(app, 'Map')).toContainText('Location unknown');
  await expect(getTile(app, 'Battery')).not.toContainText('0');
});

test('an active route shows its arrival time and battery level', async ({
  app,
  replayStatus,
}) => {
  const route =
    readRecording(ROUTE_FILE).data.status.driving_details.active_route;
  await replayStatus(ROUTE_FILE);
  const tile = getTile(app, 'Active route');
  await expect(tile).toContainText(/\d\d:\d\dArrival/);
  await expect(tile).toContainText(`${route.energy_at_arrival} %On arrival`);
});

test('a suspended car is shown as falling asleep', async ({
  app,
  replayStatus,
}) => {
  await replayStatus('km/status-suspended.json');
  await expect(app.getText(/Falling asleep/)).toBeVisible();
});

test('a car that the logger calls offline keeps its battery level', async ({
  app,
  replayStatus,
}) => {
  const fileName = 'km/status-offline.json';
  const { status } = readRecording(fileName).data;
  await replayStatus(fileName);
  await expect(getTile(app, 'Battery')).toContainText(
    `${status.battery_details.battery_level}%`,
  );
});
