import pLimit from 'p-limit';
import { mergeKeyedTotals } from '../../analytics/totals';
import { isCancellation } from '../../api/errorKinds';
import { getDayKey } from '../../utils/calendar';
import createObservable from '../../utils/createObservable';
import createDetailCache from './detailCache';
import createDetailReader from './detailReader';
import dropDeletedRows from './dropDeletedRows';
import { listMonths } from './historyIndex';
import createHistoryStore from './historyStore';
import createMonthIterator from './monthIterator';
import { getCoveringWindow } from './monthWindows';
import createRemoteRows from './remoteRows';
import settleChargeTypes from './settleChargeTypes';
import syncHistory from './syncHistory';
import createViewState from './viewState';

/** The drives and charges of one car: one sync, one cache, and reads over both. */
export default function createCarHistory({ client, cache, car, isOffline }) {
  const state = createObservable({
    car,
    index: null,
    changedRange: null,
    isSyncing: false,
    isRepairing: false,
    error: null,
    // Consecutive syncs that failed.
    failedSyncCount: 0,
  });
  const getCar = () => state.getState().car;
  const store = createHistoryStore({
    cache,
    carId: car.id,
    state,
    filterExistingRows: (kind, rows) =>
      dropDeletedRows({ client, car: getCar(), kind, rows }),
    onDamagedEntry: repairCache,
    onWriteError: reportWriteError,
  });
  const remoteRows = createRemoteRows({ client, getCar, store });
  const detailCache = createDetailCache({ cache, carId: car.id });
  const enqueue = pLimit(1);
  let queuedSync = null;
  let activityMarker = null;
  let hasMissedRows = false;

  function reportError(error) {
    if (!isCancellation(error)) {
      state.setState({ error });
    }
  }

  /** A queued write can fail after a request did, whose error matters more. */
  function reportWriteError(error) {
    if (!state.getState().error) {
      reportError(error);
    }
  }

  async function runSync(isFullRead) {
    const controller = new AbortController();
    const context = { client, car: getCar(), store, signal: controller.signal };
    state.setState({ isSyncing: true });
    remoteRows.clearRows();
    try {
      await syncHistory({
        ...context,
        isFullRead,
        onCarFetched: fetchedCar => state.setState({ car: fetchedCar }),
      });
      state.setState({ isSyncing: false, isRepairing: false, error: null });
      if (hasMissedRows) {
        // The server answers again, so reads that lacked months are repeated.
        hasMissedRows = false;
        state.setState({ changedRange: {} });
      }
      await settleChargeTypes(context);
      await store.flushWrites();
      state.setState({ failedSyncCount: 0, error: null });
    } catch (error) {
      // Stops the requests that ran alongside the failed one.
      controller.abort();
      reportError(error);
      state.setState({
        isSyncing: false,
        failedSyncCount: state.getState().failedSyncCount + 1,
      });
    }
  }

  /**
   * Never rejects: a failure becomes `state.error`. Calls made during a sync
   * share one follow-up sync, since the running one may have missed their rows.
   */
  function syncRows({ isFullRead = false } = {}) {
    if (!queuedSync) {
      const request = { isFullRead };
      request.promise = enqueue(() => {
        queuedSync = null;
        return runSync(request.isFullRead);
      });
      queuedSync = request;
      state.setState({ isSyncing: true });
    }
    queuedSync.isFullRead ||= isFullRead;
    return queuedSync.promise;
  }

  /** Syncs when `marker` differs from the previous one: a drive or charge may have ended. */
  function reportActivity(marker) {
    if (activityMarker !== null && marker !== activityMarker) {
      syncRows();
    }
    activityMarker = marker;
  }

  function repairCache() {
    if (!state.getState().isRepairing) {
      state.setState({ isRepairing: true });
      syncRows();
    }
  }

  /** Resolves with `{ day, ...totals }` for each local day of `range` that has rows, oldest first. */
  async function readDayTotals(range = {}) {
    const months = listMonths(
      await store.loadIndex(),
      getCoveringWindow(range),
    );
    const entries = (await Promise.all(months.map(store.readMonth))).filter(
      Boolean,
    );
    const totalsByDay = mergeKeyedTotals(
      entries.flatMap(({ drives, charges }) => [
        drives.dayTotals,
        charges.dayTotals,
      ]),
    );
    const firstDay = getDayKey(range.from ?? 0);
    const lastDay = range.to === undefined ? null : getDayKey(range.to - 1);
    return Object.keys(totalsByDay)
      .filter(day => day >= firstDay && (lastDay === null || day <= lastDay))
      .sort()
      .map(day => ({ day, ...totalsByDay[day] }));
  }

  return {
    state,
    viewState: createViewState(state),
    syncRows,
    reportActivity,
    readDayTotals,
    iterateMonths: createMonthIterator({
      store,
      state,
      remoteRows,
      isOffline,
      onMissingRows: () => {
        hasMissedRows = true;
      },
    }),
    ...createDetailReader({
      client,
      getCar,
      store,
      detailCache,
      onCacheError: reportError,
    }),
    close: remoteRows.clearRows,
  };
}
