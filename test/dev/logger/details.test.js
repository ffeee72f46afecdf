const { getLocation } = require('../../../dev/logger/history/locations');
const {
  createRoad,
  getCoordinates,
} = require('../../../dev/logger/history/roads');
const { HOUR_MS, sumValues } = require('../../../dev/logger/numbers');
const { startTestLogger } = require('./testLogger');

async function fetchPoints(fields) {
  const logger = await startTestLogger({ driveCount: 0 });
  const { id } = logger.addDrive(1, fields);
  return (await logger.fetchData(`/cars/1/drives/${id}`)).drive.drive_details;
}

async function fetchChargePowers(fields) {
  const logger = await startTestLogger({ driveCount: 0 });
  const { id } = logger.addCharge(1, fields);
  const { charge } = await logger.fetchData(`/cars/1/charges/${id}`);
  return charge.charge_details.map(
    sample => sample.charger_details.charger_power,
  );
}

test.each([
  ['Home', 'Work'],
  ['Summit', 'Home'],
  ['Home', 'Home'],
  ['Unlisted Street 1', ''],
])(
  'the route from "%s" to "%s" joins those locations',
  async (startAddress, endAddress) => {
    const points = await fetchPoints({ startAddress, endAddress });
    const positions = points.map(point => ({
      lat: point.latitude,
      lon: point.longitude,
    }));
    expect(positions[0]).toEqual(getCoordinates(getLocation(startAddress)));
    expect(positions.at(-1)).toEqual(getCoordinates(getLocation(endAddress)));
  },
);

test('both directions use the same road', () => {
  const [home, work] = ['Home', 'Work'].map(getLocation);
  expect(createRoad(home, work).getPosition(0.25)).toEqual(
    createRoad(work, home).getPosition(0.75),
  );
});

test("the points' speeds agree with the drive's summary", async () => {
  const points = await fetchPoints({
    distanceKm: 25,
    durationMin: 30,
    speedMaxKmh: 90,
  });
  const speeds = points.map(point => point.speed);
  const hours = points.map(point => Date.parse(point.date) / HOUR_MS);
  const distancesKm = speeds
    .slice(1)
    .map((speed, index) => speed * (hours[index + 1] - hours[index]));
  expect(Math.max(...speeds) / 90).toBeCloseTo(1, 1);
  expect(sumValues(distancesKm) / 25).toBeCloseTo(1, 1);
});

test('a drive with pointCount 0 has a null list', async () => {
  expect(await fetchPoints({ pointCount: 0 })).toBeNull();
});

test('a drive with 58,560 points has four hours of streamed and polled points', async () => {
  const points = await fetchPoints({ pointCount: 58560 });
  expect(points).toHaveLength(58560);
  expect(points.filter(point => point.elevation === null)).toHaveLength(
    4 * 240 + 1,
  );
});

test('a fast DC charge tapers', async () => {
  const powers = await fetchChargePowers({
    type: 'DC',
    startRangeKm: 70,
    addedKwh: 50,
  });
  expect(powers[0]).toBeGreaterThan(200);
  expect(powers.at(-1)).toBeLessThan(60);
});

test('an AC charge holds its power', async () => {
  expect(new Set(await fetchChargePowers({ type: 'AC' }))).toEqual(
    new Set([11]),
  );
});
