import { getMonthKey } from '../utils/calendar';
import { calculateAverageEfficiency, getKnownCost, sumTotals } from './totals';

function shiftMonthKey(monthKey, monthCount) {
  const [year, month] = monthKey.split('-').map(Number);
  return getMonthKey(new Date(year, month - 1 + monthCount, 15));
}

/** Extends `months` (oldest first) with zero totals, leaving no gap up to the month of `now`. */
export function fillEmptyMonths(months, now) {
  if (months.length === 0) {
    return [];
  }
  const totalsByMonth = new Map(months.map(totals => [totals.month, totals]));
  const currentMonth = getMonthKey(now);
  const filledMonths = [];
  for (
    let month = months[0].month;
    month <= currentMonth || month <= months.at(-1).month;
    month = shiftMonthKey(month, 1)
  ) {
    filledMonths.push(totalsByMonth.get(month) ?? { month, ...sumTotals([]) });
  }
  return filledMonths;
}

/** Returns null when either value is unknown or `baseline` is not positive. */
export function calculateChangePercent(value, baseline) {
  return value === null || baseline === null || baseline <= 0
    ? null
    : (value / baseline - 1) * 100;
}

const METRIC_GETTERS = {
  distance: totals => totals.distanceKm,
  energy: totals => totals.addedKwh,
  cost: getKnownCost,
  efficiency: calculateAverageEfficiency,
};

/** `metric` is 'distance', 'energy', 'cost' or 'efficiency'. */
export const getMetricValue = (totals, metric) =>
  METRIC_GETTERS[metric](totals);

/** Returns `metric` of `month` with its change against the month before and the year before. */
export function compareMonth(months, month, metric) {
  function getValueAtOffset(monthCount) {
    const shiftedMonth = shiftMonthKey(month, monthCount);
    const totals = months.find(entry => entry.month === shiftedMonth);
    return totals ? getMetricValue(totals, metric) : null;
  }

  const value = getValueAtOffset(0);
  const [previousMonth, previousYear] = [-1, -12].map(monthCount => {
    const baseline = getValueAtOffset(monthCount);
    return {
      month: shiftMonthKey(month, monthCount),
      value: baseline,
      changePercent: calculateChangePercent(value, baseline),
    };
  });
  return { value, previousMonth, previousYear };
}
