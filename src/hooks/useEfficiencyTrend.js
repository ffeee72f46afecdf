import { useMemo } from 'react';
import {
  buildTrendFromDays,
  buildTrendFromMonths,
} from '../analytics/efficiencyTrend';
import { getRecentDaysRange } from '../utils/calendar';
import useDayTotals from './useDayTotals';

const PERIOD_DAY_COUNTS = { month: 30, year: 365 };
// Longer histories use the index's month totals, so no month entry is read.
const MAX_MONTH_COUNT_FROM_DAYS = 13;

/** `period` is 'month', 'year' or 'all'. `data` is the trend, or undefined while it loads. */
export default function useEfficiencyTrend(period, months) {
  const usesMonthTotals =
    period === 'all' && months.length > MAX_MONTH_COUNT_FROM_DAYS;
  const range =
    period === 'all'
      ? {}
      : getRecentDaysRange(PERIOD_DAY_COUNTS[period], Date.now());
  const {
    data: dayTotals,
    error,
    refetch,
  } = useDayTotals(range, { enabled: !usesMonthTotals });

  const data = useMemo(
    () =>
      usesMonthTotals
        ? buildTrendFromMonths(months)
        : dayTotals && buildTrendFromDays(dayTotals),
    [usesMonthTotals, months, dayTotals],
  );
  return { data, error, refetch };
}
