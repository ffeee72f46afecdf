import compareWithRoute from '../../src/analytics/routeComparison';
import { buildDrive } from './insightRows';

const drives = [8, 7, 9, 12].map((energyKwh, startHour) =>
  buildDrive({ startHour, energyKwh }),
);

test('the medians exclude the compared drive', () => {
  expect(compareWithRoute(drives[0], drives)).toMatchObject({
    otherCount: 3,
    medians: { energyKwh: 9, efficiencyWhKm: 180, durationMin: 60 },
  });
});

test('the rank counts from the lowest consumption', () => {
  expect(compareWithRoute(drives[0], drives)).toMatchObject({
    efficiencyRank: 2,
    rankedCount: 4,
  });
});

test('a drive with unknown energy has no rank', () => {
  const drive = buildDrive({ startHour: 9, energyKwh: null });
  expect(compareWithRoute(drive, drives).efficiencyRank).toBeNull();
});

test.each([
  ['another destination', { endAddress: 'Gym' }],
  ['a much longer distance', { distanceKm: 80 }],
])('a drive with %s is not comparable', (_, fields) => {
  expect(
    compareWithRoute(drives[0], [buildDrive({ startHour: 9, ...fields })]),
  ).toBeNull();
});

test('drives between unknown addresses are not comparable', () => {
  const unnamedDrives = drives.map(drive => ({ ...drive, endAddress: null }));
  expect(compareWithRoute(unnamedDrives[0], unnamedDrives)).toBeNull();
});
