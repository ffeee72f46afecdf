import useCachedQuery from './useCachedQuery';
import useSession from './useSession';

/** Drops the fields that change on every poll, so an unchanged car renders nothing. */
export function omitTimestamps(status) {
  return { ...status, fetchedAt: undefined, lastSeenAt: undefined };
}

/** Returns `{ data, error, refetch }` with `select(status)` as data. */
export default function useCarStatus(carId, select) {
  const session = useSession();
  return useCachedQuery({
    name: `${carId}/status`,
    fetchData: options => session.readStatus(carId, options),
    select,
  });
}
