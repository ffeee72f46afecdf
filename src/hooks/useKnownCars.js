import { useQueries } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { createCache } from '../services/storage/cache';
import { selectServers } from '../store/slices/serversSlice';
import { selectWidgetCar } from '../store/slices/settingsSlice';
import useCars from './useCars';
import useRuntime from './useRuntime';
import useSession from './useSession';

/** Returns `{ server, car }` for each known car. Inactive servers are read from their cache. */
export default function useKnownCars() {
  const { storage } = useRuntime().device;
  const session = useSession();
  const servers = useSelector(selectServers);
  const widgetCar = useSelector(selectWidgetCar);
  const { cars: activeCars } = useCars();
  const cacheQueries = useQueries({
    queries: servers.map(server => ({
      queryKey: [session.key, 'cachedCars', server.id],
      queryFn: () => createCache(storage, server.id).readEntry('cars'),
    })),
  });

  return servers.flatMap((server, index) => {
    const knownCars =
      server.id === session.server.id
        ? activeCars
        : cacheQueries[index].data?.cars;
    const chosenCars = widgetCar?.serverId === server.id ? [widgetCar] : [];
    return (knownCars ?? chosenCars).map(car => ({ server, car }));
  });
}
