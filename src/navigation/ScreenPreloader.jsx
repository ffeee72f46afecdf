import { useEffect } from 'react';
import useActiveCar from '../hooks/useActiveCar';
import useCarStatus from '../hooks/useCarStatus';
import { CAR_SCREENS } from './screenTables';

const LIKELY_SCREEN_NAMES = ['Drives', 'Statistics', 'Charges'];

function CarScreenPreloader({ carId }) {
  const hasStatus = useCarStatus(carId, Boolean).data;
  useEffect(() => {
    const names = hasStatus ? LIKELY_SCREEN_NAMES : [];
    const callbackIds = names.map(name =>
      requestIdleCallback(CAR_SCREENS[name]),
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
