import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import useSession from './useSession';

/** Queries under this key are refetched by a pull to refresh. */
export const getServerQueryKey = session => [session.key, 'server'];

/** A query without data clears its error during each poll, which would make the notice flicker. */
function useLatestError({ error, errorUpdatedAt, data }) {
  const [previousError, setPreviousError] = useState(null);
  if (error && error !== previousError) {
    setPreviousError(error);
  }
  return (
    error ?? (errorUpdatedAt > 0 && data === undefined ? previousError : null)
  );
}

/**
 * A server read whose last result is stored in the cache under `name`, so that
 * it shows at once on the next launch and offline. Returns `{ data, error, refetch }`.
 * `fetchData` receives `{ signal, isRefetch }`. With `isCacheOnly` it is not called.
 */
export default function useCachedQuery({
  name,
  fetchData,
  select,
  staleTime = Infinity,
  isCacheOnly = false,
}) {
  const session = useSession();

  const serverQuery = useQuery({
    queryKey: [...getServerQueryKey(session), name],
    async queryFn({ signal, client, queryKey }) {
      const isRefetch = client.getQueryData(queryKey) !== undefined;
      const data = await fetchData({ signal, isRefetch });
      session.saveToCache(name, data);
      return data;
    },
    enabled: !isCacheOnly,
    select,
    staleTime,
    retryOnMount: staleTime !== Infinity,
  });
  const storageQuery = useQuery({
    queryKey: [session.key, 'storage', name],
    queryFn: () => session.cache.readEntry(name),
    select: data => (data && select ? select(data) : data),
    staleTime: Infinity,
  });
  const error = useLatestError(serverQuery);

  return {
    data: serverQuery.data ?? storageQuery.data ?? null,
    error: storageQuery.isPending ? null : error,
    refetch: serverQuery.refetch,
  };
}
