// A gap is `{ kind, rowCount, from, to }`: `rowCount` consecutive rows that the
// server cannot read, starting between the instants `from` and `to` inclusive.

export function overlapsRange(gap, range) {
  return (
    gap.to >= (range.from ?? -Infinity) && gap.from < (range.to ?? Infinity)
  );
}

/** Merges adjacent failed pages into runs, dated by their readable neighbours. */
function findFailedRuns(pages, range) {
  const runs = [];
  let newerStartAt = Date.now();
  let openRun = null;
  for (const { offset, size, rows } of pages) {
    if (rows === null) {
      if (!openRun) {
        openRun = {
          offset,
          rowCount: 0,
          from: range.from ?? 0,
          to: newerStartAt,
        };
        runs.push(openRun);
      }
      openRun.rowCount += size;
    } else if (rows.length > 0) {
      if (openRun) {
        openRun.from = rows[0].startAt;
        openRun = null;
      }
      newerStartAt = rows.at(-1).startAt;
    }
  }
  return runs;
}

/**
 * Rows that start after the range form a prefix of the list, so a binary search
 * over the run's offsets counts them without reading them.
 */
async function countRowsAfterRange(run, isAfterRange) {
  let low = 0;
  let high = run.rowCount;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (await isAfterRange(run.offset + middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns the gaps in `pages` that belong to `range`. Requests overlap, so a bad
 * row after the range must be left to the window that owns it.
 */
export async function findGaps({ kind, pages, range, isAfterRange }) {
  const gaps = [];
  for (const run of findFailedRuns(pages, range).filter(failedRun =>
    overlapsRange(failedRun, range),
  )) {
    const to = Math.min(run.to, (range.to ?? Infinity) - 1);
    const excludedCount =
      to < run.to ? await countRowsAfterRange(run, isAfterRange) : 0;
    if (excludedCount < run.rowCount) {
      gaps.push({
        kind,
        rowCount: run.rowCount - excludedCount,
        from: run.from,
        to,
      });
    }
  }
  return gaps;
}
