import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import useActiveCar from '../hooks/useActiveCar';
import useCarStatus from '../hooks/useCarStatus';
import { getHistoryQueryKey } from '../hooks/useHistoryQuery';
import useSession from '../hooks/useSession';
import { CAR_SCREENS } from './screenTables';

const MODULE_LOADERS = [
  CAR_SCREENS.Drives,
  // Inline requires leave a named import unevaluated until its first use.
  () => require('@shopify/flash-list'),
  CAR_SCREENS.Statistics,
  CAR_SCREENS.Charges,
  CAR_SCREENS.DriveDetail,
];

function CarScreenPreloader({ carId }) {
  const hasStatus = useCarStatus(carId, Boolean).data;
  const queryKey = getHistoryQueryKey(useSession(), carId);
  const isReadingHistory = useIsFetching({ queryKey }) > 0;
  const isDashboardReady = hasStatus && !isReadingHistory;
  useEffect(() => {
    const loaders = isDashboardReady ? MODULE_LOADERS : [];
    const callbackIds = loaders.map(loadModule =>
      requestIdleCallback(loadModule),
    );
    return () => callbackIds.forEach(id => cancelIdleCallback(id));
  }, [isDashboardReady]);
  return null;
}

/**
 * Once the dashboard has its status and history, evaluates the code of the likeliest
 * next screens while the thread is idle. It mounts and fetches nothing.
 */
export default function ScreenPreloader() {
  const car = useActiveCar();
  return car && <CarScreenPreloader carId={car.id} />;
}
