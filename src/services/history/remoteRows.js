import { MINUTE_MS } from '../../utils/time';
import fetchWindow from './fetchWindow';
import {
  getUtcMonth,
  groupRowsByMonth,
  includesMonth,
  isMonthCovered,
} from './monthWindows';
import { TARGET_WINDOW_ROW_COUNT, estimateRowsPerMonth } from './windowPlanner';

const RETENTION_MS = MINUTE_MS;
const READ_AHEAD_WINDOW_COUNT = 2;

function estimateDriveCount(index, car, month) {
  const currentMonth = getUtcMonth(Date.now());
  const isLogged =
    month <= currentMonth && month >= getUtcMonth(car.firstLoggedAt ?? 0);
  if (isLogged && isMonthCovered(index.unreadWindows, month)) {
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
  let windowRequests = [];
  let expiryTimer;

  function clearRows() {
    clearTimeout(expiryTimer);
    windowRequests = [];
  }

  function requestWindow({ kind, month, oldestMonth, signal }) {
    const index = store.getIndex();
    const car = getCar();
    const window = planWindow({ index, car, kind, month, oldestMonth });
    const { ignoresDateFilters } = index;
    const request = { kind, window, signal, status: 'pending' };
    request.result = fetchWindow({
      client,
      car,
      kind,
      window,
      signal,
      ignoresDateFilters,
    }).then(
      ({ rows, gaps }) => {
        request.status = 'fulfilled';
        return {
          gaps,
          rowsByMonth: groupRowsByMonth(rows),
        };
      },
      // Not rethrown here, because nothing may ever await a window that was read ahead.
      error => {
        request.status = 'rejected';
        return { error };
      },
    );
    windowRequests.push(request);
    return request;
  }

  /** A pending request is shared only under the same signal, so one read cannot cancel another. */
  function getWindowRequest(options) {
    const isReusable = ({ kind, window, signal, status }) =>
      kind === options.kind &&
      includesMonth(window, options.month) &&
      (status === 'fulfilled' ||
        (status === 'pending' && signal === options.signal));
    return windowRequests.find(isReusable) ?? requestWindow(options);
  }

  function readAhead(options, window) {
    let month = window.from - 1;
    for (
      let count = 0;
      count < READ_AHEAD_WINDOW_COUNT && month >= options.oldestMonth;
      count++
    ) {
      month = getWindowRequest({ ...options, month }).window.from - 1;
    }
  }

  /** Resolves with the `rows` of `options.month` and the `gaps` of the window around it. */
  async function readMonth(options) {
    const request = getWindowRequest(options);
    readAhead(options, request.window);
    const { error, gaps, rowsByMonth } = await request.result;
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(clearRows, RETENTION_MS);
    if (error) {
      throw error;
    }
    return { rows: rowsByMonth.get(options.month) ?? [], gaps };
  }

  return { clearRows, readMonth };
}
