import { group } from 'd3-array';
import { MINUTE_MS } from '../../utils/time';
import fetchWindow from './fetchWindow';
import { getUtcMonth, includesMonth, someIncludeMonth } from './monthWindows';
import { TARGET_WINDOW_ROW_COUNT, estimateRowsPerMonth } from './windowPlanner';

const RETENTION_MS = MINUTE_MS;

function estimateDriveCount(index, car, month) {
  const currentMonth = getUtcMonth(Date.now());
  const isLogged =
    month <= currentMonth && month >= getUtcMonth(car.firstLoggedAt ?? 0);
  if (isLogged && someIncludeMonth(index.unreadWindows, month)) {
    return estimateRowsPerMonth(car, car.driveCount, currentMonth + 1);
  }
  return index.months[month]?.rowCounts.drives ?? 0;
}

/** Returns the largest window ending with `month` that fits one response. */
function planWindow({ index, car, kind, month, oldestMonth }) {
  if (kind === 'charges' || index.ignoresDateFilters) {
    return { from: oldestMonth, to: month + 1 };
  }
  let from = month;
  let driveCount = estimateDriveCount(index, car, month);
  while (from > oldestMonth) {
    driveCount += estimateDriveCount(index, car, from - 1);
    if (driveCount > TARGET_WINDOW_ROW_COUNT) {
      break;
    }
    from -= 1;
  }
  return { from, to: month + 1 };
}

/**
 * Fetches rows that the cache lacks. They stay in memory until unused for
 * RETENTION_MS, so scrolling or searching does not request a window twice.
 */
export default function createRemoteRows({ client, getCar, store }) {
  let fetchedWindows = [];
  let expiryTimer;

  function clear() {
    clearTimeout(expiryTimer);
    fetchedWindows = [];
  }

  async function fetchWindowOfMonth({ kind, month, oldestMonth, signal }) {
    const index = store.getIndex();
    const car = getCar();
    const window = planWindow({ index, car, kind, month, oldestMonth });
    const { rows, gaps } = await fetchWindow({
      client,
      car,
      kind,
      window,
      signal,
      ignoresDateFilters: index.ignoresDateFilters,
    });
    const fetched = {
      kind,
      window,
      gaps,
      rowsByMonth: group(rows, row => getUtcMonth(row.startAt)),
    };
    fetchedWindows.push(fetched);
    return fetched;
  }

  /** Resolves with the `rows` of `month` and the `gaps` of the window around it. */
  async function readMonth(request) {
    const { kind, month } = request;
    const fetched =
      fetchedWindows.find(
        candidate =>
          candidate.kind === kind && includesMonth(candidate.window, month),
      ) ?? (await fetchWindowOfMonth(request));
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(clear, RETENTION_MS);
    return { rows: fetched.rowsByMonth.get(month) ?? [], gaps: fetched.gaps };
  }

  return { clear, readMonth };
}
