import {
  calculateProgress,
  getCurrentAsOf,
  getUnreadableCounts,
} from '../services/history/historyIndex';
import useHistory from './useHistory';
import useObservable from './useObservable';

/** `isComplete` is false while any month is unread, and null until the index has loaded. */
export default function useSyncStatus() {
  const { car, index, isSyncing, isRepairing, error } = useObservable(
    useHistory().state,
  );
  return {
    isSyncing,
    isRepairing,
    error,
    isComplete: index && index.unreadWindows.length === 0,
    hasPendingMonths: index?.pendingWindows.length > 0,
    progress: index ? calculateProgress(index, car) : 0,
    syncedAt: index && getCurrentAsOf(index),
    unreadableCounts: index
      ? getUnreadableCounts(index)
      : { drives: 0, charges: 0 },
  };
}
