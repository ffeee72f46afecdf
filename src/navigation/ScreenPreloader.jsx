import { useEffect } from 'react';
import useActiveCar from '../hooks/useActiveCar';
import useCarStatus from '../hooks/useCarStatus';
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
  useEffect(() => {
    const loaders = hasStatus ? MODULE_LOADERS : [];
    const callbackIds = loaders.map(loadModule =>
      requestIdleCallback(loadModule),
    );
    return () => callbackIds.forEach(id => cancelIdleCallback(id));
  }, [hasStatus]);
  return null;
}

/**
 * Once the dashboard has a status to show, evaluates the code of the likeliest
 * next screens while the thread is idle. It mounts and fetches nothing.
 */
export default function ScreenPreloader() {
  const car = useActiveCar();
  return car && <CarScreenPreloader carId={car.id} />;
}
