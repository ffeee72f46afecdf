import {
  buildVersionHistory,
  calculateTypicalUpdateInterval,
} from '../../src/analytics/softwareVersions';
import { buildTotals } from './insightRows';

const getJuneTime = (day, hour) => new Date(2025, 5, day, hour).getTime();

const versions = buildVersionHistory({
  updates: [
    { id: 2, version: '2025.2', endAt: getJuneTime(11, 3) },
    { id: 3, version: '2025.3', endAt: getJuneTime(24, 22) },
    { id: 1, version: '2025.1', endAt: getJuneTime(1, 3) },
  ],
  dayTotals: [
    buildTotals({ day: '2025-05-31', distanceKm: 999, driveKwh: 99 }),
    buildTotals({ day: '2025-06-02', distanceKm: 20, driveKwh: 6 }),
    buildTotals({ day: '2025-06-10', distanceKm: 80, driveKwh: 10 }),
    buildTotals({ day: '2025-06-11', distanceKm: 60, driveKwh: 9 }),
    buildTotals({ day: '2025-06-24', distanceKm: 140, driveKwh: 21 }),
    buildTotals({ day: '2025-06-25', distanceKm: 49, driveKwh: 7 }),
  ],
  now: getJuneTime(27, 22),
});

test('a version lasts until the next one, and the newest until now', () => {
  expect(versions).toMatchObject([
    { version: '2025.3', dayCount: 27 - 24 },
    { version: '2025.2', dayCount: 14 }, // 13 days and 19 hours
    { version: '2025.1', dayCount: 11 - 1 },
  ]);
});

test('the efficiency of a version is weighted by distance', () => {
  expect(versions[2].efficiencyWhKm).toBe((6000 + 10000) / (20 + 80));
});

test('the day of an update belongs to the version installed at noon', () => {
  expect(versions[1].distanceKm).toBe(60 + 140);
});

test('a version with under 50 km has no efficiency', () => {
  expect(versions[0]).toMatchObject({ distanceKm: 49, efficiencyWhKm: null });
});

test('the typical interval excludes the version still installed', () => {
  expect(calculateTypicalUpdateInterval(versions)).toBe((14 + 10) / 2);
});
