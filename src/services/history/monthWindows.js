// A month is a count of UTC months since January 1970. A window is a half-open
// range of months, `{ from, to }`.

export const FIRST_MONTH = 0;
export const END_MONTH = (2100 - 1970) * 12;
export const ALL_MONTHS = { from: FIRST_MONTH, to: END_MONTH };

export function getUtcMonth(timestamp) {
  const date = new Date(timestamp);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

export const getUtcMonthStart = month => Date.UTC(1970, month);

/** Groups `rows`, newest first, into a Map by the UTC month in which each starts. */
export function groupRowsByMonth(rows) {
  const rowsByMonth = new Map();
  let monthRows = null;
  let monthStart = Infinity;
  for (const row of rows) {
    if (row.startAt < monthStart) {
      const month = getUtcMonth(row.startAt);
      monthStart = getUtcMonthStart(month);
      monthRows = [];
      rowsByMonth.set(month, monthRows);
    }
    monthRows.push(row);
  }
  return rowsByMonth;
}

/** Returns the time range of `window`; the bound of an open side is undefined. */
export function getWindowRange({ from, to }) {
  return {
    from: from === FIRST_MONTH ? undefined : getUtcMonthStart(from),
    to: to === END_MONTH ? undefined : getUtcMonthStart(to),
  };
}

/** Returns the smallest window that covers the time `range`. */
export function getCoveringWindow({ from, to }) {
  return {
    from:
      from === undefined
        ? FIRST_MONTH
        : Math.max(FIRST_MONTH, getUtcMonth(from)),
    to:
      to === undefined
        ? END_MONTH
        : Math.min(END_MONTH, getUtcMonth(to - 1) + 1),
  };
}

export const includesMonth = (window, month) =>
  month >= window.from && month < window.to;

export const isMonthCovered = (windows, month) =>
  windows.some(window => includesMonth(window, month));

/** Returns `windows` without the months of `removed`, newest first. */
export function subtractWindow(windows, removed) {
  return windows
    .flatMap(({ from, to }) => [
      { from: Math.max(from, removed.to), to },
      { from, to: Math.min(to, removed.from) },
    ])
    .filter(({ from, to }) => from < to);
}

export function addWindow(windows, added) {
  return [added, ...subtractWindow(windows, added)].sort(
    (first, second) => second.to - first.to,
  );
}
