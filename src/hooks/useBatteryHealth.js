import readBatteryHealth, {
  getBatteryHealthCacheName,
} from '../services/statistics/readBatteryHealth';
import useActiveCar from './useActiveCar';
import useCachedQuery from './useCachedQuery';
import useSession from './useSession';

/** Queries readBatteryHealth for the active car. A refresh always asks the server. */
export default function useBatteryHealth({ isCacheOnly } = {}) {
  const session = useSession();
  const carId = useActiveCar().id;
  return useCachedQuery({
    name: getBatteryHealthCacheName(carId),
    fetchData: ({ signal, isRefetch }) =>
      readBatteryHealth(session, carId, { signal, bypassesCache: isRefetch }),
    isCacheOnly,
  });
}
