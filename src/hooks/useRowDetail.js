import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getServerQueryKey } from './useCachedQuery';
import useCachedRow from './useCachedRow';
import useConnection from './useConnection';
import useHistory from './useHistory';
import useSession from './useSession';

/**
 * Returns `{ row, points, error, refresh }` for a finished drive or charge. `row` is
 * `openedRow` until a newer version is known, and `points` is null until loaded.
 */
export default function useRowDetail(kind, openedRow) {
  const session = useSession();
  const history = useHistory();
  const { isOffline } = useConnection();
  const rowKey = `${openedRow.carId}/${kind}/${openedRow.startAt}`;
  const cachedRow = useCachedRow(kind, openedRow.startAt) ?? openedRow;

  const rowQuery = useQuery({
    queryKey: [...getServerQueryKey(session), rowKey],
    queryFn: ({ signal }) => history.refreshRow(kind, cachedRow, { signal }),
    enabled: !isOffline,
  });
  const latestRow = rowQuery.data ?? cachedRow;

  const {
    data: points = null,
    error: pointsError,
    refetch: refetchPoints,
  } = useQuery({
    // A re-import on the server gives the same row a new id.
    queryKey: [session.key, 'points', rowKey, latestRow.id],
    queryFn: ({ signal }) => history.readPoints(kind, latestRow, { signal }),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!points && !isOffline) {
      refetchPoints({ cancelRefetch: false });
    }
  }, [points, isOffline, refetchPoints]);

  return {
    // Only the cached row carries the charge type that the samples confirmed.
    row:
      kind === 'charges' ? { ...latestRow, type: cachedRow.type } : latestRow,
    points,
    error: pointsError ?? rowQuery.error,
    refresh: () => Promise.all([rowQuery.refetch(), points ?? refetchPoints()]),
  };
}
