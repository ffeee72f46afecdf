import { sum } from 'd3-array';
import { isChargeTypeAmbiguous } from '../../analytics/chargeType';
import {
  mergeKeyedTotals,
  sumChargesByDay,
  sumDrivesByDay,
  sumTotals,
} from '../../analytics/totals';
import { getTimeZoneSignature } from '../../utils/calendar';
import retainEvictedTotals from './retainEvictedTotals';
import { compareRows } from './rowOrder';

// A month entry is `{ drives, charges }`, each `{ rows, dayTotals, timeZone }`.
// Evicting a month sets `drives.rows` to null and keeps its day totals. A section
// with unreadable rows has `uncountedRowCount`: how many of those its totals lack.

const SUM_BY_DAY = { drives: sumDrivesByDay, charges: sumChargesByDay };

export function buildSection(kind, rows) {
  return {
    rows,
    dayTotals: SUM_BY_DAY[kind](rows),
    timeZone: getTimeZoneSignature(),
  };
}

/**
 * Builds a section from fetched `rows`, keeping what was cached for `gaps`.
 * `filterExistingRows(kind, rows)` resolves with the rows that the server still has.
 */
export async function buildSectionAroundGaps({
  kind,
  rows,
  gaps,
  cachedSection,
  filterExistingRows,
}) {
  if (gaps.length === 0) {
    return buildSection(kind, rows);
  }
  const gapRowCount = sum(gaps, gap => gap.rowCount);
  if (cachedSection?.rows === null) {
    return retainEvictedTotals({
      section: { ...buildSection(kind, rows), uncountedRowCount: gapRowCount },
      evictedSection: cachedSection,
      gaps,
    });
  }
  const fetchedStarts = new Set(rows.map(row => row.startAt));
  const rowsInGaps = (cachedSection?.rows ?? []).filter(
    ({ startAt }) =>
      !fetchedStarts.has(startAt) &&
      gaps.some(gap => startAt >= gap.from && startAt <= gap.to),
  );
  const retainedRows = await filterExistingRows(kind, rowsInGaps);
  return {
    ...buildSection(kind, [...rows, ...retainedRows].sort(compareRows)),
    uncountedRowCount: Math.max(0, gapRowCount - retainedRows.length),
  };
}

export function evictDriveRows(entry) {
  return { ...entry, drives: { ...entry.drives, rows: null } };
}

/** Returns what the index records about `entry`. `totals` is keyed by local month. */
export function summarizeEntry({ drives, charges }) {
  const totals = mergeKeyedTotals([drives.dayTotals, charges.dayTotals], day =>
    day.slice(0, 7),
  );
  const { driveCount, chargeCount } = sumTotals(Object.values(totals));
  return {
    rowCounts: { drives: driveCount, charges: chargeCount },
    hasDriveRows: drives.rows !== null,
    ambiguousChargeStarts: charges.rows
      .filter(isChargeTypeAmbiguous)
      .map(charge => charge.startAt),
    totals,
  };
}
