// Reads for the dashboard. They use only the cache and only its newest months.

import { listDayRanges, mergeCoverages } from '../../analytics/recentUse';
import { sumDrives, sumTotals } from '../../analytics/totals';
import {
  getCalendarRange,
  getDayKey,
  hasRangeOverlap,
} from '../../utils/calendar';
import { getWindowRange } from './monthWindows';
import { overlapsRange } from './unreadableGaps';

/**
 * Returns 'unread' unless a sync has read `range` since it began, 'partial' when
 * the server could not read some of its rows of `kind`, and otherwise 'complete'.
 */
function getCoverage(history, kind, range) {
  const { recentReadAt, unreadWindows, gaps } = history.state.getState().index;
  const isRead =
    recentReadAt >= range.from &&
    !unreadWindows.some(window =>
      hasRangeOverlap(getWindowRange(window), range),
    );
  if (!isRead) {
    return 'unread';
  }
  return gaps.some(gap => gap.kind === kind && overlapsRange(gap, range))
    ? 'partial'
    : 'complete';
}

/** Resolves with `{ range, totals, coverage: { drives, charges } }` for every day of `range`. */
export async function readDays(history, range) {
  const dayTotals = await history.readDayTotals(range);
  return listDayRanges(range).map(dayRange => ({
    range: dayRange,
    totals: sumTotals(
      dayTotals.filter(({ day }) => day === getDayKey(dayRange.from)),
    ),
    coverage: {
      drives: getCoverage(history, 'drives', dayRange),
      charges: getCoverage(history, 'charges', dayRange),
    },
  }));
}

/** Resolves with `{ drive, isUnread }`; `drive` is null when none is cached. */
export async function readLastDrive(history, { signal } = {}) {
  const options = { kinds: ['drives'], isCacheOnly: true, signal };
  for await (const { drives, missingRange } of history.iterateMonths(options)) {
    if (missingRange) {
      return { drive: null, isUnread: true };
    }
    if (drives.length > 0) {
      return { drive: drives[0], isUnread: false };
    }
  }
  return { drive: null, isUnread: false };
}

/**
 * Resolves with `{ charge, totals, coverage }`: the last charge in `range` and the
 * totals of the drives after it. Both are null when no such charge is cached.
 */
export async function readUseSinceCharge(history, { range, signal }) {
  const lastDayRange = getCalendarRange(range.to - 1, 'day');
  const getCoverageSince = from =>
    mergeCoverages([
      getCoverage(history, 'drives', lastDayRange),
      getCoverage(history, 'drives', { from }),
      getCoverage(history, 'charges', { from }),
    ]);
  const options = { range, isCacheOnly: true, signal };
  const drives = [];
  for await (const batch of history.iterateMonths(options)) {
    if (batch.missingRange) {
      return { charge: null, totals: null, coverage: 'unread' };
    }
    drives.push(...batch.drives);
    const [charge] = batch.charges;
    if (charge) {
      return {
        charge,
        totals: sumDrives(drives.filter(row => row.startAt > charge.startAt)),
        coverage: getCoverageSince(charge.startAt + 1),
      };
    }
  }
  return { charge: null, totals: null, coverage: getCoverageSince(range.from) };
}
