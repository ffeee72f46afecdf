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

/** Returns `{ title, message }`: what failed, and the next step. */
export function describeError(t, error, host) {
  const kind = error.kind ?? 'unexpected';
  const values = { ...error.details, host };
  return {
    title: t(`errors.${kind}.title`, values),
    message: t(`errors.${kind}.advice`, values),
  };
}
