import { groups } from 'd3-array';
import { getCalendarRange } from '../utils/calendar';
import { DAY_MS } from '../utils/time';
import { calculateAverageEfficiency, sumTotals } from './totals';

const MAX_DAILY_SPAN_DAYS = 62;
const MAX_WEEKLY_SPAN_DAYS = 400;
// Day 0 of the epoch is a Thursday, 3 days after a Monday.
const EPOCH_WEEKDAY_OFFSET = 3;

// A bare day key parses as UTC, so every day is 24 hours long.
const getEpochDay = day => Date.parse(day) / DAY_MS;

const BUCKET_KEY_GETTERS = {
  day: day => day,
  week: day => Math.floor((getEpochDay(day) + EPOCH_WEEKDAY_OFFSET) / 7),
  month: day => day.slice(0, 7),
};

function selectInterval(days) {
  const spanDays =
    days.length === 0
      ? 0
      : getEpochDay(days.at(-1).day) - getEpochDay(days[0].day);
  if (spanDays <= MAX_DAILY_SPAN_DAYS) {
    return 'day';
  }
  return spanDays <= MAX_WEEKLY_SPAN_DAYS ? 'week' : 'month';
}

function buildTrend(days, interval) {
  const getBucketKey = BUCKET_KEY_GETTERS[interval];
  const points = groups(days, ({ day }) => getBucketKey(day))
    .map(([, bucket]) => ({
      startAt: getCalendarRange(bucket[0].day, 'day').from,
      efficiencyWhKm: calculateAverageEfficiency(sumTotals(bucket)),
    }))
    .filter(point => point.efficiencyWhKm !== null);
  return {
    interval,
    points,
    averageWhKm: calculateAverageEfficiency(sumTotals(days)),
  };
}

/**
 * Returns `{ interval, points, averageWhKm }` from `dayTotals` (oldest first).
 * `interval` is 'day', 'week' or 'month', by the span of the days with drives.
 */
export function buildTrendFromDays(dayTotals) {
  const days = dayTotals.filter(totals => totals.driveCount > 0);
  return buildTrend(days, selectInterval(days));
}

/** Like buildTrendFromDays, with one point for each of `months` (oldest first). */
export function buildTrendFromMonths(months) {
  return buildTrend(
    months.map(totals => ({ ...totals, day: `${totals.month}-01` })),
    'month',
  );
}
