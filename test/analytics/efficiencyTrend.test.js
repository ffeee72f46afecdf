import {
  buildTrendFromDays,
  buildTrendFromMonths,
} from '../../src/analytics/efficiencyTrend';
import { buildTotals } from './insightRows';

const buildDay = (day, distanceKm, driveKwh) =>
  buildTotals({ day, distanceKm, driveKwh });

test('a short span has a point for each day and a distance-weighted average', () => {
  expect(
    buildTrendFromDays([
      buildDay('2025-06-02', 10, 3),
      buildDay('2025-06-05', 90, 9),
    ]),
  ).toEqual({
    interval: 'day',
    points: [
      { startAt: new Date(2025, 5, 2).getTime(), efficiencyWhKm: 3000 / 10 },
      { startAt: new Date(2025, 5, 5).getTime(), efficiencyWhKm: 9000 / 90 },
    ],
    averageWhKm: (3000 + 9000) / (10 + 90),
  });
});

test('a span of months has a point for each week from Monday to Sunday', () => {
  const trend = buildTrendFromDays([
    buildDay('2025-06-02', 10, 3), // Monday
    buildDay('2025-06-08', 90, 9), // Sunday
    buildDay('2025-06-09', 10, 2),
    buildDay('2025-10-01', 10, 1),
  ]);
  expect(trend.interval).toBe('week');
  expect(trend.points.map(point => point.efficiencyWhKm)).toEqual([
    (3000 + 9000) / (10 + 90),
    2000 / 10,
    1000 / 10,
  ]);
});

test('a month whose energy is unknown has no point', () => {
  const trend = buildTrendFromMonths([
    buildTotals({ month: '2025-05', distanceKm: 100, driveKwhDistanceKm: 0 }),
    buildTotals({ month: '2025-06', distanceKm: 100, driveKwh: 15 }),
  ]);
  expect(trend.points).toEqual([
    { startAt: new Date(2025, 5, 1).getTime(), efficiencyWhKm: 15000 / 100 },
  ]);
});

test('a period without drives has no points and no average', () => {
  expect(buildTrendFromDays([])).toMatchObject({
    points: [],
    averageWhKm: null,
  });
});
