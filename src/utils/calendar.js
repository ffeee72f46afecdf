import dayjs from 'dayjs';

const REFERENCE_YEAR = 2025;

const padTwoDigits = value => (value < 10 ? `0${value}` : `${value}`);

// The two key functions run once per row, where dayjs is 12x slower than Date.

/** Returns 'YYYY-MM' for `timestamp` in the device's time zone. */
export function getMonthKey(timestamp) {
  const date = new Date(timestamp);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}`;
}

/** Returns 'YYYY-MM-DD' for `timestamp` in the device's time zone. */
export function getDayKey(timestamp) {
  const date = new Date(timestamp);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/**
 * Returns the half-open range `{ from, to }`, in epoch milliseconds, of the
 * local `unit` ('day', 'month' or 'year') that contains `date` (a timestamp, day
 * key or month key).
 */
export function getCalendarRange(date, unit) {
  const start = dayjs(date).startOf(unit);
  return {
    from: start.valueOf(),
    to: start.add(1, unit).startOf(unit).valueOf(),
  };
}

/** Returns the range of the `dayCount` local days that end with the day of `now`. */
export function getRecentDaysRange(dayCount, now) {
  return {
    from: dayjs(now)
      .subtract(dayCount - 1, 'day')
      .startOf('day')
      .valueOf(),
    to: getCalendarRange(now, 'day').to,
  };
}

/** Identifies the device's time zone by its winter and summer offsets. */
export function getTimeZoneSignature() {
  return [0, 6]
    .map(month => new Date(REFERENCE_YEAR, month).getTimezoneOffset())
    .join('/');
}

/** An absent bound of `range` is open. */
export function isInRange(timestamp, range) {
  return (
    timestamp >= (range.from ?? -Infinity) && timestamp < (range.to ?? Infinity)
  );
}

export function hasRangeOverlap(first, second) {
  return (
    (first.from ?? -Infinity) < (second.to ?? Infinity) &&
    (second.from ?? -Infinity) < (first.to ?? Infinity)
  );
}
