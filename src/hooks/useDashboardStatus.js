import { useState } from 'react';
import useCarStatus, { omitTimestamps } from './useCarStatus';

/** Returns `{ status, error, refetch }`. `status` keeps its identity while polls change nothing. */
export default function useDashboardStatus(carId) {
  const { data: status, error, refetch } = useCarStatus(carId, omitTimestamps);
  // A query without data clears its error during each poll, which would show the skeleton again.
  const [lastError, setLastError] = useState(null);
  if (error && error !== lastError) {
    setLastError(error);
  }
  return { status, error: status ? error : lastError, refetch };
}
