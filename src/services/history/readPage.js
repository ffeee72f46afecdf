import { getCalendarRange } from '../../utils/calendar';
import { appendMissingRange } from './monthIterator';
import { compareRows } from './rowOrder';

const PAGE_SIZE = 50;

/**
 * Resolves with the next PAGE_SIZE rows of `kind` after `cursor` that start in
 * `range` and satisfy `isMatch`. `remainingDayRows` holds the rest of the last
 * row's day, so that day's total is exact before the next page loads.
 */
export default async function readPage(
  history,
  { kind, range = {}, isMatch, cursor, signal },
) {
  const remainingRange = cursor ? { ...range, to: cursor.startAt + 1 } : range;
  const matches = [];
  const missingRanges = [];
  let lastDayStart = -Infinity;
  let hasOlderMonths = false;

  for await (const batch of history.iterateMonths({
    range: remainingRange,
    kinds: [kind],
    signal,
  })) {
    matches.push(
      ...batch[kind].filter(
        row => (!cursor || compareRows(cursor, row) < 0) && isMatch(row),
      ),
    );
    if (matches.length >= PAGE_SIZE) {
      lastDayStart = getCalendarRange(
        matches[PAGE_SIZE - 1].startAt,
        'day',
      ).from;
    }
    if (matches.length <= PAGE_SIZE) {
      appendMissingRange(missingRanges, batch.missingRange);
    }
    const isLastDayComplete =
      matches.length > 0 && matches.at(-1).startAt < lastDayStart;
    // During the first sync, a short page puts the newest rows on screen sooner.
    const wouldWait =
      matches.length > 0 &&
      batch.isNextUnread &&
      history.state.getState().isSyncing;
    if (isLastDayComplete || wouldWait) {
      hasOlderMonths = true;
      break;
    }
  }

  const rows = matches.slice(0, PAGE_SIZE);
  const hasNextPage = hasOlderMonths || matches.length > PAGE_SIZE;
  return {
    rows,
    remainingDayRows: matches
      .slice(PAGE_SIZE)
      .filter(row => row.startAt >= lastDayStart),
    missingRanges,
    nextCursor: hasNextPage
      ? { id: rows.at(-1).id, startAt: rows.at(-1).startAt }
      : null,
  };
}
