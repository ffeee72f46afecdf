import { getDayKey, hasRangeOverlap } from '../../utils/calendar';
import { getCurrentAsOf } from '../history/historyIndex';
import readFilteredRows from '../logbook/readFilteredRows';
import buildCsv from './buildCsv';
import { buildChargeColumns, buildDriveColumns } from './csvColumns';

const EXPORT_KINDS = {
  drives: { buildColumns: buildDriveColumns, countField: 'driveCount' },
  charges: { buildColumns: buildChargeColumns, countField: 'chargeCount' },
};
// The part of the progress bar for reading rows; the rest is for writing them.
const READ_FRACTION = 0.7;

/** Syncs if it can. Resolves with the part of `range` in which the server may hold newer rows, or null. */
async function syncNewestRows(history, { range = {}, isOffline }) {
  if (!isOffline) {
    await history.syncRows();
  }
  const { error, index } = history.state.getState();
  const syncedAt = index && getCurrentAsOf(index);
  const hasReadError = error && error.kind !== 'storageWrite';
  const isOutdated =
    (isOffline || hasReadError) &&
    syncedAt &&
    hasRangeOverlap(range, { from: syncedAt });
  return isOutdated
    ? { from: Math.max(syncedAt, range.from ?? 0), to: range.to }
    : null;
}

/**
 * Writes the rows of `kind` under `filter`, oldest first. Resolves with
 * `{ file, rowCount, missingRanges, unreadableCount, isComplete }`.
 */
export default async function exportCsv(
  history,
  {
    kind,
    filter,
    logbook,
    t,
    formatter,
    languageTag,
    isOffline,
    signal,
    onProgress,
  },
) {
  const { buildColumns, countField } = EXPORT_KINDS[kind];
  const unsyncedRange = await syncNewestRows(history, {
    range: filter.range,
    isOffline,
  });
  const serverRowCount = history.state.getState().car[countField];
  const { rows, missingRanges, unreadableCount } = await readFilteredRows(
    history,
    {
      kind,
      filter,
      logbook,
      signal,
      onProgress: rowCount =>
        onProgress(
          (READ_FRACTION * rowCount) / Math.max(serverRowCount, rowCount, 1),
        ),
    },
  );
  if (unsyncedRange) {
    missingRanges.unshift(unsyncedRange);
  }

  const text = await buildCsv({
    columns: buildColumns({ t, formatter, logbook }),
    rows: rows.reverse(),
    languageTag,
    signal,
    onProgress: fraction =>
      onProgress(READ_FRACTION + (1 - READ_FRACTION) * fraction),
  });
  const isComplete = missingRanges.length === 0 && unreadableCount === 0;
  const name = `joulebook-${kind}-${getDayKey(Date.now())}${isComplete ? '' : '-partial'}.csv`;
  return {
    file: { name, mimeType: 'text/csv', text },
    rowCount: rows.length,
    missingRanges,
    unreadableCount,
    isComplete,
  };
}
