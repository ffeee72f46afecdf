import {
  calculateChangePercent,
  compareMonth,
  fillEmptyMonths,
} from '../../src/analytics/monthlyTotals';
import { buildTotals } from './insightRows';

test('months without rows get zero totals up to the current month', () => {
  const months = fillEmptyMonths(
    [
      buildTotals({ month: '2024-11', distanceKm: 10 }),
      buildTotals({ month: '2025-01', distanceKm: 30 }),
    ],
    new Date(2025, 1, 28).getTime(),
  );
  expect(months.map(({ month, distanceKm }) => [month, distanceKm])).toEqual([
    ['2024-11', 10],
    ['2024-12', 0],
    ['2025-01', 30],
    ['2025-02', 0],
  ]);
});

test('a month ahead of the device clock is kept', () => {
  const months = [buildTotals({ month: '2025-03' })];
  expect(fillEmptyMonths(months, new Date(2025, 0).getTime())).toEqual(months);
});

test('a month is compared with the month before and the year before', () => {
  const months = [
    buildTotals({ month: '2024-01', distanceKm: 1200 }),
    buildTotals({ month: '2024-12', distanceKm: 600 }),
    buildTotals({ month: '2025-01', distanceKm: 900 }),
  ];
  expect(compareMonth(months, '2025-01', 'distance')).toEqual({
    value: 900,
    // 900 / 600 = 1.5 and 900 / 1200 = 0.75
    previousMonth: { month: '2024-12', value: 600, changePercent: 50 },
    previousYear: { month: '2024-01', value: 1200, changePercent: -25 },
  });
});

test('a month before the history is unknown, not zero', () => {
  const months = [buildTotals({ month: '2025-01', distanceKm: 900 })];
  expect(compareMonth(months, '2025-01', 'distance').previousMonth).toEqual({
    month: '2024-12',
    value: null,
    changePercent: null,
  });
});

test.each([0, -5, null])('a baseline of %p gives no change', baseline => {
  expect(calculateChangePercent(10, baseline)).toBeNull();
});
