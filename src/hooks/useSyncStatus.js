import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  getCurrentAsOf,
  getUnreadableCounts,
} from '../services/history/historyIndex';
import useHistory from './useHistory';
import useObservable from './useObservable';

function selectSyncStatus({ index, isSyncing, isRepairing, error }) {
  return {
    isSyncing,
    isRepairing,
    error,
    isComplete: index && index.unreadWindows.length === 0,
    hasSyncedBefore: Boolean(index?.syncedAt),
    hasPendingMonths: index?.pendingWindows.length > 0,
    syncedAt: index && getCurrentAsOf(index),
    unreadableCounts: index
      ? getUnreadableCounts(index)
      : { drives: 0, charges: 0 },
  };
}

/** `isComplete` is false while any month is unread, and null until the index has loaded. */
export default function useSyncStatus() {
  const statusRef = useRef(null);
  return useObservable(useHistory().viewState, state => {
    // An equal status keeps its identity, so other changes to the index render nothing.
    statusRef.current = replaceEqualDeep(
      statusRef.current,
      selectSyncStatus(state),
    );
    return statusRef.current;
  });
}
