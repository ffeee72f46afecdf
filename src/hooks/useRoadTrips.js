import { useMemo } from 'react';
import { listRoadTrips } from '../analytics/roadTrips';
import useHistoryRows from './useHistoryRows';
import useLogbook from './useLogbook';

/** Returns the cached `trips` at once, and those of the whole history when `fullQuery` has data. */
export default function useRoadTrips() {
  const { customTrips } = useLogbook();
  // Structural sharing would compare tens of thousands of rows on each reload.
  const cacheQuery = useHistoryRows({
    isCacheOnly: true,
    structuralSharing: false,
  });
  const fullQuery = useHistoryRows({ structuralSharing: false });
  const rows = fullQuery.data ?? cacheQuery.data;
  const trips = useMemo(
    () => (rows ? listRoadTrips(rows, customTrips) : []),
    [rows, customTrips],
  );
  return { trips, fullQuery };
}
