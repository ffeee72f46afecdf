import useCachedQuery from './useCachedQuery';
import useSession from './useSession';

/** `cars` is null until the cache or the server has answered. */
export default function useCars() {
  const { client } = useSession();
  const { data, error, refetch } = useCachedQuery({
    name: 'cars',
    fetchData: client.getCars,
  });
  return {
    cars: data?.cars ?? null,
    apiVersion: data?.apiVersion ?? null,
    error,
    refetch,
  };
}
