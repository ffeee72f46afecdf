import useActiveCarQuery from '../../hooks/useActiveCarQuery';
import useCars from '../../hooks/useCars';
import useConnection from '../../hooks/useConnection';
import useHistoryInvalidation from '../../hooks/useHistoryInvalidation';
import useHistorySync from '../../hooks/useHistorySync';
import usePlaceRenames from '../../hooks/usePlaceRenames';
import usePolling from '../../hooks/usePolling';
import useStatusPolling from '../../hooks/useStatusPolling';

function CarUpdates({ car }) {
  useStatusPolling(car.id);
  useHistorySync(car);
  useHistoryInvalidation(car);
  usePlaceRenames(car);
  return null;
}

/** Keeps the active car's status and history current on every screen. */
export default function LiveUpdates() {
  const car = useActiveCarQuery();
  const { error, refetch } = useCars();
  const { isOffline } = useConnection();
  // Offline, the status poll is the one request that keeps trying.
  usePolling(refetch, !car || (error !== null && !isOffline));
  return car && <CarUpdates key={car.id} car={car} />;
}
