import {
  calculateProgress,
  getUnreadableCounts,
} from '../services/history/historyIndex';
import useHistory from './useHistory';
import useObservable from './useObservable';

/** `isComplete` is false while any month is unread, so totals are partial. */
export default function useSyncStatus() {
  const { car, index, isSyncing, isRepairing, error } = useObservable(
    useHistory().state,
  );
  return {
    isSyncing,
    isRepairing,
    error,
    isComplete: index?.unreadWindows.length === 0,
    hasPendingMonths: index?.pendingWindows.length > 0,
    progress: index ? calculateProgress(index, car) : 0,
    syncedAt: index?.syncedAt ?? null,
    unreadableCounts: index
      ? getUnreadableCounts(index)
      : { drives: 0, charges: 0 },
  };
}
