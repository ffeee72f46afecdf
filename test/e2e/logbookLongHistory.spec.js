const { expect, test } = require('./support/fixtures');

const OLD_TRIP_START_AT = Date.UTC(2015, 5, 13, 8);

test.beforeEach(async ({ app, startLogger }) => {
  const logger = await startLogger({ driveCount: 5200 });
  const { endAt } = logger.addDrive(1, {
    startAt: OLD_TRIP_START_AT,
    durationMin: 180,
    distanceKm: 320,
    endAddress: 'Old Harbour',
  });
  logger.addCharge(1, {
    startAt: endAt,
    type: 'DC',
    durationMin: 20,
    addedKwh: 30,
  });
  await app.launchWithServer(logger);
  await app.waitForSync();
  await app.pressButton('Logbook');
});

test('trips include those older than the cached drives', async ({ app }) => {
  await app.getByRole('tab', 'Trips').click();
  await expect(app.getByRole('list', '2015')).toContainText('Old Harbour');
});

test('trips name the missing dates when offline', async ({ app }) => {
  await app.setSwitches({ isAirplaneMode: true });
  await app.getByRole('tab', 'Trips').click();
  await expect(app.getText(/^Not on this device: .*2015/)).toBeVisible();
});
