import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { isCancellation } from '../api/errorKinds';
import useConnection from './useConnection';
import useHistory from './useHistory';
import useSession from './useSession';

/** Loads the points of the non-empty `drives` one at a time. A failed leg does not stop the later ones. */
export default function useTripRoutes(drives) {
  const session = useSession();
  const history = useHistory();
  const { isOffline } = useConnection();

  async function readLeg({ pageParam: index, signal }) {
    try {
      return {
        points: await history.readPoints('drives', drives[index], { signal }),
        error: null,
      };
    } catch (error) {
      if (isCancellation(error)) {
        throw error;
      }
      return { points: [], error };
    }
  }

  const { data, fetchNextPage, hasNextPage, isError, isFetching, refetch } =
    useInfiniteQuery({
      queryKey: [session.key, 'tripRoutes', drives.map(drive => drive.id)],
      queryFn: readLeg,
      initialPageParam: 0,
      getNextPageParam: (_, pages) =>
        pages.length < drives.length ? pages.length : null,
      staleTime: Infinity,
      gcTime: 0,
    });
  const routes = useMemo(
    () => data?.pages.map(leg => leg.points) ?? [],
    [data],
  );
  const errors = data?.pages.map(leg => leg.error).filter(Boolean) ?? [];

  // `routes.length` is a dependency because a cached leg can load without `isFetching` ever rendering.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [routes.length, hasNextPage, isFetching, isError, fetchNextPage]);

  return {
    routes,
    isLoading: isFetching || routes.length < drives.length,
    failedCount: errors.length,
    error: isOffline ? null : (errors[0] ?? null),
    refetch,
  };
}
