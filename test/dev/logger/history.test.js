const {
  generateHistory,
} = require('../../../dev/logger/history/generateHistory');
const { createRandom } = require('../../../dev/logger/history/random');
const { DAY_MS, HOUR_MS, sumValues } = require('../../../dev/logger/numbers');

const NOW = Date.UTC(2027, 0, 8, 18);

function createHistory({ seed = 1, ...options } = {}) {
  return generateHistory(
    { driveCount: 3000, now: NOW, density: 'normal', gapDays: 0, ...options },
    createRandom(seed),
  );
}

const getPairs = rows =>
  rows.slice(1).map((next, index) => [rows[index], next]);
const sumField = (rows, key) => sumValues(rows.map(row => row[key]));

describe.each([
  { driveCount: 1 },
  { driveCount: 3, now: NOW + 7.1 * HOUR_MS },
  { driveCount: 201, density: 'sparse', gapDays: 365, seed: 2 },
  { driveCount: 3000, now: NOW + 190.6 * DAY_MS, seed: 3 },
  { driveCount: 50000, density: 'dense', gapDays: 365, seed: 4 },
])('a history with %j', options => {
  const { now = NOW } = options;
  const { drives, charges } = createHistory(options);
  const rows = [...drives, ...charges].sort((a, b) => a.startAt - b.startAt);

  test('has exactly driveCount drives', () => {
    expect(drives).toHaveLength(options.driveCount);
  });

  test('starts in 2013 or later', () => {
    expect(rows[0].startAt).toBeGreaterThan(Date.UTC(2013, 0, 1));
  });

  test('ends with a drive within the last hour', () => {
    expect(drives.at(-1).startAt).toBeGreaterThan(now - HOUR_MS);
    expect(rows.at(-1).endAt).toBeLessThan(now);
  });

  test('has no overlapping rows', () => {
    expect(
      getPairs(rows).filter(([row, next]) => row.endAt >= next.startAt),
    ).toEqual([]);
  });

  test('has a continuous odometer', () => {
    expect(
      getPairs(drives).filter(
        ([row, next]) => row.endOdometerKm !== next.startOdometerKm,
      ),
    ).toEqual([]);
  });

  test('gains no range while parked', () => {
    expect(
      getPairs(rows).filter(
        ([row, next]) => next.startRangeKm > row.endRangeKm,
      ),
    ).toEqual([]);
  });

  test('keeps the battery between 1% and 100%', () => {
    expect(
      rows.filter(row => !(row.startBattery >= 1 && row.endBattery <= 100)),
    ).toEqual([]);
  });

  test('has one recent drive with the reference figures', () => {
    const matches = drives
      .slice(-30)
      .filter(
        drive =>
          drive.endAddress === 'Market' ||
          drive.distanceKm.toFixed(1) === '12.0' ||
          drive.energyKwh.toFixed(1) === '1.8',
      );
    expect(matches).toMatchObject([
      {
        startAddress: 'Home',
        endAddress: 'Market',
        distanceKm: 12,
        energyKwh: 1.8,
      },
    ]);
  });

  test('has one recent charge with the reference figures', () => {
    const matches = charges
      .slice(-30)
      .filter(
        charge => charge.addedKwh.toFixed(1) === '40.0' || charge.cost === 12,
      );
    expect(matches).toMatchObject([{ addedKwh: 40, usedKwh: 44, cost: 12 }]);
  });
});

test('the seed determines the history', () => {
  expect(createHistory({ driveCount: 50 })).toEqual(
    createHistory({ driveCount: 50 }),
  );
  expect(createHistory({ driveCount: 50, seed: 2 })).not.toEqual(
    createHistory({ driveCount: 50 }),
  );
});

test.each([
  ['sparse', 0.4],
  ['normal', 2.5],
  ['dense', 6.6],
])('a %s history has about %d drives a day', (density, expected) => {
  const { drives } = createHistory({ driveCount: 1000, density });
  const dayCount = (NOW - drives[0].startAt) / DAY_MS;
  expect(1000 / dayCount / expected).toBeCloseTo(1, 1);
});

test('gapDays leaves one gap', () => {
  const { drives } = createHistory({ driveCount: 400, gapDays: 365 });
  expect(
    getPairs(drives).filter(
      ([row, next]) => next.startAt - row.endAt > 365 * DAY_MS,
    ),
  ).toHaveLength(1);
});

test('a long history has over 100 updates', () => {
  expect(createHistory({ density: 'sparse' }).updates.length).toBeGreaterThan(
    100,
  );
});

describe('the default history', () => {
  const { drives, charges } = createHistory();
  const isMidPower = ({ addedKwh, durationMin }) =>
    Math.abs((addedKwh * 60) / durationMin - 17) < 5;

  test.each([
    ['very short', drive => drive.distanceKm < 0.5],
    ['downhill', drive => drive.energyKwh < 0],
    ['cold-battery', drive => drive.startUsableBattery < drive.startBattery],
    ['non-Latin', drive => /\p{Script=Han}/u.test(drive.endAddress)],
  ])('has %s drives', (name, isMatch) => {
    expect(drives.some(isMatch)).toBe(true);
  });

  test.each([
    ['unpriced', charge => charge.cost === null],
    ['free', charge => charge.cost === 0],
    ['12 to 22 kW AC', charge => isMidPower(charge) && charge.type === 'AC'],
    ['12 to 22 kW DC', charge => isMidPower(charge) && charge.type === 'DC'],
    [
      'overnight',
      charge =>
        new Date(charge.startAt).getDate() !== new Date(charge.endAt).getDate(),
    ],
  ])('has %s charges', (name, isMatch) => {
    expect(charges.some(isMatch)).toBe(true);
  });

  test('has a road trip over 300 km within the last six weeks', () => {
    const stop = charges.findLast(charge =>
      charge.address.startsWith('Supercharger'),
    );
    const legs = drives.filter(
      drive => Math.abs(drive.startAt - stop.startAt) < 7 * HOUR_MS,
    );
    expect(stop.startAt).toBeGreaterThan(NOW - 42 * DAY_MS);
    expect(sumField(legs, 'distanceKm')).toBeGreaterThan(300);
  });

  test('consumes more in the cold', () => {
    const getConsumption = rows =>
      sumField(rows, 'energyKwh') / sumField(rows, 'distanceKm');
    const cold = getConsumption(drives.filter(drive => drive.outsideTempC < 3));
    const mild = getConsumption(
      drives.filter(drive => drive.outsideTempC > 15),
    );
    expect(cold / mild).toBeGreaterThan(1.1);
  });

  test('loses full range with age', () => {
    const getFullRange = rows =>
      sumField(rows, 'endRangeKm') / sumField(rows, 'endBattery');
    expect(
      getFullRange(charges.slice(-20)) / getFullRange(charges.slice(0, 20)),
    ).toBeLessThan(0.97);
  });
});
