const { HOUR_MS, MINUTE_MS } = require('../../../dev/logger/numbers');
const { advanceClock, startTestLogger } = require('./testLogger');

let logger;

const fetchStatus = async () =>
  (await logger.fetchData('/cars/1/status')).status;
const fetchCurrentCharge = async () =>
  (await logger.fetchData('/cars/1/charges/current')).charge;

beforeEach(async () => {
  advanceClock(0);
  logger = await startTestLogger();
});

test('the car starts online and unplugged at 60%', async () => {
  expect(await fetchStatus()).toMatchObject({
    state: 'online',
    battery_details: { battery_level: 60 },
    charging_details: { plugged_in: false, charging_state: 'disconnected' },
  });
});

test("a parked car's status is byte-identical between polls", async () => {
  const fetchText = async () =>
    (await logger.fetchPath('/cars/1/status')).text();
  const first = await fetchText();
  advanceClock(HOUR_MS);
  expect(await fetchText()).toBe(first);
});

test("overrides are given in SI and served in the server's units", async () => {
  logger.updateSettings({ lengthUnit: 'mi', pressureUnit: 'psi' });
  logger.setStatus(1, {
    batteryLevel: 61,
    ratedRangeKm: 100,
    tyrePressuresBar: { rr: 2 },
  });
  expect(await fetchStatus()).toMatchObject({
    battery_details: {
      battery_level: 61,
      rated_battery_range: expect.closeTo(62.137),
    },
    tpms_details: {
      tpms_pressure_fl: expect.closeTo(42.06),
      tpms_pressure_rr: expect.closeTo(29.008),
    },
  });
});

test('an unknown status field throws', () => {
  expect(() => logger.setStatus(1, { battery: 61 })).toThrow(
    'Invalid status field "battery"',
  );
});

test('a driving car moves along its route', async () => {
  logger.setCarState(1, 'driving');
  const before = await fetchStatus();
  advanceClock(10 * MINUTE_MS);
  const after = await fetchStatus();
  expect(after.car_geodata.location).not.toEqual(before.car_geodata.location);
  expect(after.battery_details.battery_level).toBeLessThan(60);
  expect(after.driving_details.active_route.distance_to_arrival).toBeLessThan(
    before.driving_details.active_route.distance_to_arrival,
  );
});

test('an open drive is counted but hidden', async () => {
  logger.setCarState(1, 'driving');
  expect(
    (await logger.fetchData('/cars')).cars[0].teslamate_stats.total_drives,
  ).toBe(121);
  expect(
    (await logger.fetchData('/cars/1/drives?show=500')).drives,
  ).toHaveLength(120);
});

test('parking adds the drive to the history', () => {
  logger.setCarState(1, 'driving');
  advanceClock(10 * MINUTE_MS);
  logger.setCarState(1, 'online');
  expect(logger.getDrives(1).at(-1)).toMatchObject({
    id: 121,
    durationMin: 10,
    startBattery: 60,
    endOdometerKm: logger.getStatus(1).odometerKm,
  });
});

test('a charge continues from an overridden battery level', async () => {
  logger.setStatus(1, { batteryLevel: 20 });
  logger.setCarState(1, 'charging');
  advanceClock(HOUR_MS);
  expect(await fetchStatus()).toMatchObject({
    battery_details: { battery_level: 33 },
    charging_details: {
      charger_power: 11,
      time_to_full_charge: expect.closeTo(3.5, 1),
    },
  });
});

test("the current charge's samples run newest first", async () => {
  logger.setCarState(1, 'charging');
  advanceClock(MINUTE_MS);
  const samples = (await fetchCurrentCharge()).charge_details;
  expect(samples.map(sample => sample.charge_energy_added)).toEqual([
    0.17, 0.11, 0.06, 0,
  ]);
});

test('a closed charge is listed under its current id', async () => {
  logger.setCarState(1, 'charging');
  const { charge_id: id } = await fetchCurrentCharge();
  advanceClock(30 * MINUTE_MS);
  logger.setCarState(1, 'complete');
  expect((await logger.fetchData('/cars/1/charges')).charges[0]).toMatchObject({
    charge_id: id,
    duration_min: 30,
  });
});

test('a closed charge stays current for 15 minutes', async () => {
  logger.setCarState(1, 'charging');
  logger.setCarState(1, 'complete');
  expect((await fetchCurrentCharge()).is_charging).toBe(false);
  advanceClock(16 * MINUTE_MS);
  expect(await logger.fetchBody('/cars/1/charges/current')).toEqual({
    error: 'No active charging in progress.',
  });
});

test('a charge completes by itself at the limit', async () => {
  logger.setCarState(1, 'charging');
  advanceClock(5 * HOUR_MS);
  expect(await fetchStatus()).toMatchObject({
    state: 'online',
    battery_details: { battery_level: 80 },
    charging_details: { charging_state: 'complete' },
  });
});

test('an unknown car has no status', async () => {
  logger.setCarState(1, 'unknown');
  expect(await logger.fetchBody('/cars/1/status')).toEqual({
    error: 'no info on this car ID',
  });
});
