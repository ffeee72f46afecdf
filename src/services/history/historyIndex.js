import { max, sum } from 'd3-array';
import { mergeKeyedTotals, sumTotals } from '../../analytics/totals';
import { ALL_MONTHS, getUtcMonth, includesMonth } from './monthWindows';

const MAX_CACHED_DRIVES = 5000;

/** The index describes one car's month entries and is written together with them. */
export function createEmptyIndex() {
  return {
    // summarizeEntry results by UTC month. A month without rows is absent.
    months: {},
    // Windows whose rows are not all known: totals are partial while any remain.
    unreadWindows: [ALL_MONTHS],
    // Windows that the next sync reads, which is how an interrupted one resumes.
    pendingWindows: [ALL_MONTHS],
    gaps: [],
    // 'AC' or 'DC' by startAt, for the charges whose samples have been seen.
    chargeTypes: {},
    ignoresDateFilters: false,
    // `{ month, olderCounts }`: the server's row counts before the recent window.
    checkpoint: null,
    // `{ startedAt, timeZone }` of the latest read of the whole history.
    fullRead: null,
    // When the recent window was last read, which precedes the end of a long sync.
    recentReadAt: null,
    syncedAt: null,
  };
}

/** Lists the months of `window` that have an entry, newest first. */
export function listMonths(index, window = ALL_MONTHS) {
  return Object.keys(index.months)
    .map(Number)
    .filter(month => includesMonth(window, month))
    .sort((first, second) => second - first);
}

/** Returns the newest month before `endMonth` that has an entry or is unread, or -1. */
export function findPreviousMonth(index, endMonth) {
  const entryMonths = Object.keys(index.months).map(Number);
  const unreadMonths = index.unreadWindows
    .filter(window => window.from < endMonth)
    .map(window => Math.min(window.to, endMonth) - 1);
  return (
    max([...entryMonths, ...unreadMonths].filter(month => month < endMonth)) ??
    -1
  );
}

function countUnreadableRows(index, kind, window = ALL_MONTHS) {
  const gaps = index.gaps.filter(
    gap => gap.kind === kind && includesMonth(window, getUtcMonth(gap.to)),
  );
  return sum(gaps, gap => gap.rowCount);
}

/** Counts the rows of `kind` known to start in `window`, unreadable ones included. */
export function countRows(index, kind, window) {
  const readableCount = sum(
    listMonths(index, window),
    month => index.months[month].rowCounts[kind],
  );
  return readableCount + countUnreadableRows(index, kind, window);
}

/** Lists the months that hold drive rows beyond the newest MAX_CACHED_DRIVES. */
export function listMonthsToEvict(index) {
  const months = [];
  let driveCount = 0;
  for (const month of listMonths(index)) {
    const { rowCounts, hasDriveRows } = index.months[month];
    driveCount += rowCounts.drives;
    if (
      driveCount > MAX_CACHED_DRIVES &&
      hasDriveRows &&
      rowCounts.drives > 0
    ) {
      months.push(month);
    }
  }
  return months;
}

/** Returns the lifetime totals and the totals of each local month, oldest first. */
export function summarizeIndex(index) {
  const totalsByMonth = mergeKeyedTotals(
    Object.values(index.months).map(summary => summary.totals),
  );
  const months = Object.keys(totalsByMonth)
    .sort()
    .map(month => ({ month, ...totalsByMonth[month] }));
  return { lifetime: sumTotals(months), months };
}

export function getUnreadableCounts(index) {
  return {
    drives: countUnreadableRows(index, 'drives'),
    charges: countUnreadableRows(index, 'charges'),
  };
}

/** Returns the share of `car`'s drives, from 0 to 1, that the sync no longer has to read. */
export function calculateProgress(index, car) {
  const pendingCount = sum(index.pendingWindows, window =>
    countRows(index, 'drives', window),
  );
  return Math.min(
    1,
    (countRows(index, 'drives') - pendingCount) / (car.driveCount || 1),
  );
}

/** Returns the time after which the server may hold rows that the cache lacks, or null before any read. */
export const getCurrentAsOf = index => index.syncedAt ?? index.recentReadAt;
