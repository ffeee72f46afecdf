import { extent } from 'd3-array';

/** Returns the half-open range in which all `rows` start, or null without rows. */
export function getCoveredRange(rows) {
  const [firstStartAt, lastStartAt] = extent(rows, row => row.startAt);
  return rows.length === 0 ? null : { from: firstStartAt, to: lastStartAt + 1 };
}
