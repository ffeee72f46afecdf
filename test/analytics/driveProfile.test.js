import {
  calculateAverageSpeed,
  calculateElevationChange,
} from '../../src/analytics/driveProfile';

test.each([
  ['jitter on a flat road', [100, 101, 100, 101, 100], 0, 0],
  ['jitter during a climb', [100, 110, 109, 120, 119, 122], 22, 0],
  ['a slow climb', [100, 102, 104, 106, 108], 8, 0],
  ['a hill with missing readings', [100, null, 150, null, 120], 50, 30],
  ['a single reading', [null, 100], null, null],
])('elevation change of %s', (_, elevations, ascentM, descentM) => {
  const points = elevations.map(elevationM => ({ elevationM }));
  expect(calculateElevationChange(points)).toEqual({ ascentM, descentM });
});

test('average speed uses seconds, not whole minutes', () => {
  expect(
    calculateAverageSpeed({ distanceKm: 0.3, startAt: 0, endAt: 36000 }),
  ).toBeCloseTo(30);
});

test('a drive without duration has no average speed', () => {
  expect(
    calculateAverageSpeed({ distanceKm: 0.1, startAt: 5, endAt: 5 }),
  ).toBeNull();
});
