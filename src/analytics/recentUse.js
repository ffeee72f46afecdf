import { getCalendarRange } from '../utils/calendar';

/** Lists the range of each local day in `range`, oldest first. */
export function listDayRanges(range) {
  const dayRanges = [];
  let dayStart = range.from;
  while (dayStart < range.to) {
    const dayRange = getCalendarRange(dayStart, 'day');
    dayRanges.push(dayRange);
    dayStart = dayRange.to;
  }
  return dayRanges;
}

/** A total of 0 is known only when `coverage` is 'complete'; otherwise it becomes null. */
export function omitUnconfirmedZero(value, coverage) {
  return value === 0 && coverage !== 'complete' ? null : value;
}

/** Returns the least complete of `coverages`. */
export function mergeCoverages(coverages) {
  return ['unread', 'partial', 'complete'].find(coverage =>
    coverages.includes(coverage),
  );
}
