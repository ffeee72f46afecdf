import { isCancellation } from '../../api/errorKinds';
import AppError from '../../utils/AppError';
import { isInRange } from '../../utils/calendar';
import waitForState from '../../utils/waitForState';
import { findPreviousMonth } from './historyIndex';
import {
  getCoveringWindow,
  getWindowRange,
  includesMonth,
  isMonthCovered,
} from './monthWindows';
import { ROW_KINDS } from './rowOrder';
import { getRecentWindow } from './syncHistory';

function isUnread(index, month) {
  return !(month in index.months) && isMonthCovered(index.unreadWindows, month);
}

function intersectMonth(month, range) {
  const { from, to } = getWindowRange({ from: month, to: month + 1 });
  return {
    from: range.from > (from ?? -Infinity) ? range.from : from,
    to: range.to < (to ?? Infinity) ? range.to : to,
  };
}

/**
 * Returns `iterateMonths({ range, kinds, isCacheOnly, signal })`, which yields
 * `{ drives, charges, gaps, missingRange, isNextUnread }` for each UTC month,
 * newest first. Rows come from the cache, else from the server. `missingRange`
 * is set when neither could supply them.
 */
export default function createMonthIterator({
  store,
  state,
  remoteRows,
  isOffline,
  onMissingRows,
}) {
  function isAboutToSync(month) {
    const { index, isSyncing } = state.getState();
    const isNextInLine =
      includesMonth(getRecentWindow(Date.now()), month) ||
      !isUnread(index, month + 1);
    return isSyncing && isUnread(index, month) && isNextInLine;
  }

  return async function* iterateMonths({
    range = {},
    kinds = ROW_KINDS,
    isCacheOnly = false,
    signal,
  }) {
    await store.loadIndex();
    const window = getCoveringWindow(range);
    let canFetch = !isCacheOnly;

    /** After one failure the remaining months are reported missing without a request. */
    async function fetchSection(kind, month) {
      if (!canFetch || isOffline()) {
        return null;
      }
      try {
        return await remoteRows.readMonth({
          kind,
          month,
          oldestMonth: window.from,
          signal,
        });
      } catch (error) {
        if (!(error instanceof AppError) || isCancellation(error)) {
          throw error;
        }
        canFetch = false;
        return null;
      }
    }

    for (
      let month = findPreviousMonth(store.getIndex(), window.to);
      month >= window.from;
      month = findPreviousMonth(store.getIndex(), month)
    ) {
      if (signal?.aborted) {
        throw new AppError('cancelled');
      }
      if (
        isUnread(store.getIndex(), month) &&
        !isCacheOnly &&
        isAboutToSync(month)
      ) {
        await waitForState(state, () => !isAboutToSync(month));
      }
      const entry =
        month in store.getIndex().months ? await store.readMonth(month) : null;
      if (!entry && !isUnread(store.getIndex(), month)) {
        continue;
      }

      const batch = { drives: [], charges: [], gaps: [], missingRange: null };
      for (const kind of kinds) {
        const section = entry?.[kind].rows
          ? entry[kind]
          : await fetchSection(kind, month);
        if (section) {
          batch[kind] = section.rows.filter(row =>
            isInRange(row.startAt, range),
          );
          batch.gaps.push(...(section.gaps ?? []));
        } else {
          batch.missingRange = intersectMonth(month, range);
        }
      }
      if (batch.missingRange && !isCacheOnly) {
        onMissingRows();
      }
      yield {
        ...batch,
        isNextUnread:
          month > window.from && isUnread(store.getIndex(), month - 1),
      };
    }
  };
}

/** Appends `range` to `ranges`, newest first, merging it with an adjacent one. */
export function appendMissingRange(ranges, range) {
  if (!range) {
    return;
  }
  const previous = ranges.at(-1);
  if (previous && previous.from === range.to) {
    previous.from = range.from;
  } else {
    ranges.push({ ...range });
  }
}
