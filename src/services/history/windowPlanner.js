import { getUtcMonth } from './monthWindows';

// Leaves room in a 1,280-row page for estimation error and the end-date margin.
export const TARGET_WINDOW_ROW_COUNT = 1200;
const DEFAULT_HISTORY_MONTH_COUNT = 60;

/** Spreads `rowCount` over the months from the logger's first day to `endMonth`. */
export function estimateRowsPerMonth(car, rowCount, endMonth) {
  const loggedMonthCount =
    car.firstLoggedAt === null ? 0 : endMonth - getUtcMonth(car.firstLoggedAt);
  // Imported drives predate the logger.
  return (
    rowCount /
    (loggedMonthCount > 0 ? loggedMonthCount : DEFAULT_HISTORY_MONTH_COUNT)
  );
}

/**
 * Cuts `window` into windows of about TARGET_WINDOW_ROW_COUNT drives, newest
 * first. Estimates affect only their sizes: together they always cover `window`.
 */
export function createWindowPlanner({ car, window, expectedRowCount }) {
  let nextTo = window.to;
  let unplannedRowCount = expectedRowCount;
  let observedRowsPerMonth = null;

  return {
    /** Returns null once every month is planned. */
    takeNextWindow() {
      if (nextTo <= window.from) {
        return null;
      }
      const rowsPerMonth =
        observedRowsPerMonth ??
        estimateRowsPerMonth(car, unplannedRowCount, nextTo);
      const remainingMonthCount = nextTo - window.from;
      const monthCount =
        unplannedRowCount <= TARGET_WINDOW_ROW_COUNT
          ? remainingMonthCount
          : Math.min(
              remainingMonthCount,
              Math.max(1, Math.floor(TARGET_WINDOW_ROW_COUNT / rowsPerMonth)),
            );
      const plannedWindow = {
        from: nextTo - monthCount,
        to: nextTo,
        estimatedRowCount: monthCount * rowsPerMonth,
      };
      nextTo = plannedWindow.from;
      unplannedRowCount -= plannedWindow.estimatedRowCount;
      return plannedWindow;
    },

    /** Replaces the estimate for `plannedWindow` with its actual `rows`, newest first. */
    recordRows(plannedWindow, rows) {
      unplannedRowCount += plannedWindow.estimatedRowCount - rows.length;
      if (rows.length > 0) {
        const monthCount =
          getUtcMonth(rows[0].startAt) - getUtcMonth(rows.at(-1).startAt) + 1;
        observedRowsPerMonth = Math.max(
          rows.length / monthCount,
          (observedRowsPerMonth ?? 0) / 2,
        );
      }
    },
  };
}
