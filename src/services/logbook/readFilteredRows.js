import { sum } from 'd3-array';
import { createRowMatcher } from '../../analytics/rowFilter';
import readRows from '../history/readRows';

/** Resolves with `{ rows, missingRanges, unreadableCount }` for every row of `kind` under a list's `filter`. */
export default async function readFilteredRows(
  history,
  { kind, filter, logbook, signal, onProgress },
) {
  const result = await readRows(history, {
    range: filter.range,
    kinds: [kind],
    signal,
    onProgress,
  });
  return {
    rows: result[kind].filter(createRowMatcher(filter, logbook)),
    missingRanges: result.missingRanges,
    unreadableCount: sum(result.gaps, gap => gap.rowCount),
  };
}
