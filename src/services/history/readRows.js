import { appendMissingRange } from './monthIterator';
import { ROW_KINDS } from './rowOrder';
import { overlapsRange } from './unreadableGaps';

/**
 * Resolves with `{ drives, charges, gaps, missingRanges }` for the rows that
 * start in `options.range`, newest first. Options are those of iterateMonths.
 */
export default async function readRows(history, options = {}) {
  const { range = {}, kinds = ROW_KINDS, onProgress } = options;
  const result = { drives: [], charges: [], gaps: [], missingRanges: [] };
  const fetchedGaps = new Set();

  for await (const batch of history.iterateMonths(options)) {
    result.drives.push(...batch.drives);
    result.charges.push(...batch.charges);
    batch.gaps.forEach(gap => fetchedGaps.add(gap));
    appendMissingRange(result.missingRanges, batch.missingRange);
    onProgress?.(result.drives.length + result.charges.length);
  }

  const knownGaps = history.state.getState().index.gaps;
  const isKnown = gap =>
    knownGaps.some(
      known => known.kind === gap.kind && overlapsRange(known, gap),
    );
  result.gaps = [
    ...knownGaps,
    ...[...fetchedGaps].filter(gap => !isKnown(gap)),
  ].filter(gap => kinds.includes(gap.kind) && overlapsRange(gap, range));
  return result;
}
