import { findBiggestDay, findDriveRecords } from '../../src/analytics/records';
import { buildDrive, buildTotals } from './insightRows';

const DRIVES = [
  { distanceKm: 200, energyKwh: 36, endAddress: 'Coast' },
  { distanceKm: 10, energyKwh: 1, endAddress: 'Home' },
  { distanceKm: 20, energyKwh: 5, endAddress: 'Home' },
  { distanceKm: 2, energyKwh: 2, endAddress: null },
  { distanceKm: 200, energyKwh: null, endAddress: 'Bakery' },
].map((fields, index) => buildDrive({ startHour: 2 * index, ...fields }));
const records = findDriveRecords(DRIVES);

test('named places are ranked by arrivals, then by name', () => {
  expect(records.places).toMatchObject([
    { address: 'Home', visitCount: 2, lastVisitAt: DRIVES[2].endAt },
    { address: 'Bakery', visitCount: 1 },
    { address: 'Coast', visitCount: 1 },
  ]);
});

test('the earlier of two longest drives holds the record', () => {
  expect(records.longestDrive).toBe(DRIVES[0]);
});

test('efficiency records exclude drives under 10 km or of unknown energy', () => {
  expect(records.mostEfficientDrive.efficiencyWhKm).toBe(1000 / 10);
  expect(records.leastEfficientDrive.efficiencyWhKm).toBe(5000 / 20);
});

test('short drives alone give no efficiency record', () => {
  expect(findDriveRecords(Array(5).fill(DRIVES[3]))).toMatchObject({
    mostEfficientDrive: null,
    leastEfficientDrive: null,
  });
});

test('four drives give no records', () => {
  expect(findDriveRecords(DRIVES.slice(1))).toBeNull();
});

test('the biggest day has the greatest distance', () => {
  const dayTotals = [
    buildTotals({ day: '2025-06-01', distanceKm: 90, driveCount: 9 }),
    buildTotals({ day: '2025-06-02', distanceKm: 300 }),
  ];
  expect(findBiggestDay(dayTotals).day).toBe('2025-06-02');
});
