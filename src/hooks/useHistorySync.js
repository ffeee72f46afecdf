import { useEffect } from 'react';
import { isTransientError } from '../api/errorKinds';
import { MINUTE_MS } from '../utils/time';
import useCarStatus from './useCarStatus';
import useConnection from './useConnection';
import useIsForeground from './useIsForeground';
import useObservable from './useObservable';
import { POLL_INTERVAL_MS } from './usePolling';
import useSession from './useSession';
import useToday from './useToday';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Changes whenever a drive or charge may have ended. The odometer covers a drive
 * that started and ended between two polls.
 */
function selectActivityMarker({ state, odometerKm }) {
  return state === 'driving' || state === 'charging'
    ? state
    : `parked at ${odometerKm}`;
}

/** Returns the delay before a failed sync is repeated, doubling each time, or null. */
function selectRetryDelay({ isSyncing, error, failedSyncCount }) {
  return !isSyncing && failedSyncCount > 0 && isTransientError(error)
    ? Math.min(
        POLL_INTERVAL_MS * 2 ** (failedSyncCount - 1),
        MAX_RETRY_DELAY_MS,
      )
    : null;
}

/** Syncs `car`'s history when it may have changed, and after a failure. */
export default function useHistorySync(car) {
  const { connection, getHistory } = useSession();
  const history = getHistory(car);
  const isForeground = useIsForeground();
  const { hasNetwork, error: connectionError } = useConnection();
  const activityMarker = useCarStatus(car.id, selectActivityMarker).data;
  const retryDelayMs = useObservable(history.state, selectRetryDelay);
  const isActive = isForeground && hasNetwork;
  const canSync = isActive && !connectionError;
  const today = useToday();

  // `today` is a dependency because a day's totals are unknown until a sync has read it.
  useEffect(() => {
    if (isActive && !connection.getState().error) {
      history.syncRows();
    }
  }, [history, connection, isActive, today]);

  // A sync's own requests can set and clear `connectionError`. Syncing again would loop.
  useEffect(() => {
    if (canSync && !history.state.getState().isSyncing) {
      history.syncRows();
    }
  }, [history, canSync]);

  useEffect(() => {
    if (!canSync || retryDelayMs === null) {
      return undefined;
    }
    const timer = setTimeout(() => history.syncRows(), retryDelayMs);
    return () => clearTimeout(timer);
  }, [history, canSync, retryDelayMs]);

  useEffect(() => {
    if (activityMarker) {
      history.reportActivity(activityMarker);
    }
  }, [history, activityMarker]);
}
