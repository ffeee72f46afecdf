import fetchUpdates from '../services/statistics/fetchUpdates';
import useActiveCar from './useActiveCar';
import useCachedQuery from './useCachedQuery';
import useSession from './useSession';

/** Queries every software update of the active car. */
export default function useSoftwareUpdates() {
  const { client } = useSession();
  const carId = useActiveCar().id;
  return useCachedQuery({
    name: `${carId}/updates`,
    fetchData: options => fetchUpdates(client, carId, options),
    staleTime: 0,
  });
}
