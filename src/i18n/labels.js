export function getCarName(t, car) {
  if (car.name) {
    return car.name;
  }
  return car.model
    ? t('common.carModel', { model: car.model })
    : t('common.carNumber', { id: car.id });
}

export const getPlaceName = (t, address) => address ?? t('common.unknownPlace');

export function getRouteName(t, { startAddress, endAddress }) {
  return `${getPlaceName(t, startAddress)} → ${getPlaceName(t, endAddress)}`;
}

/** Returns the key under `common.lockState` for a nullable `locked`. */
export function getLockState(locked) {
  if (locked === null) {
    return 'unknown';
  }
  return locked ? 'locked' : 'unlocked';
}

/** Returns the geofence name, else the coordinates, else null. */
export function getLocationName({ geofence, lat, lon }) {
  return (
    geofence ?? (lat === null ? null : `${lat.toFixed(4)}, ${lon.toFixed(4)}`)
  );
}
