import { useState } from 'react';
import useHistoryRows from './useHistoryRows';

/**
 * Queries the cached rows. After `loadOlderDrives()`, `data` also holds the
 * drives that only the server has.
 */
export default function useInsightRows() {
  const [includesOlderDrives, setIncludesOlderDrives] = useState(false);
  const cacheQuery = useHistoryRows({ isCacheOnly: true });
  const serverQuery = useHistoryRows({ enabled: includesOlderDrives });
  const activeQuery = includesOlderDrives ? serverQuery : cacheQuery;

  function loadOlderDrives() {
    setIncludesOlderDrives(true);
    serverQuery.refetch();
  }

  return {
    data: activeQuery.data ?? cacheQuery.data,
    error: activeQuery.error,
    refetch: activeQuery.refetch,
    hasRequestedOlderDrives: includesOlderDrives,
    isLoadingOlderDrives: serverQuery.isFetching,
    loadOlderDrives,
  };
}
