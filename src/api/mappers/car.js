import {
  createUnitReaders,
  readNonZero,
  readNumber,
  readText,
  readTimestamp,
  requireField,
  requireId,
  requireList,
  requireObject,
} from './fields';

export function mapCars(data) {
  return requireList(data.cars, 'cars').map(car => ({
    id: requireId(car?.car_id, 'car_id'),
    name: readText(car.name),
    model: readText(car.car_details?.model),
    efficiencyKwhPerKm: readNonZero(car.car_details?.efficiency),
    firstLoggedAt: readTimestamp(car.teslamate_details?.inserted_at),
    driveCount: readNumber(car.teslamate_stats?.total_drives),
    chargeCount: readNumber(car.teslamate_stats?.total_charges),
  }));
}

export function mapBatteryHealth(data) {
  const health = requireObject(data.battery_health, 'battery_health');
  // Every figure is 0 until the car has a charging history.
  if (readNonZero(health.current_capacity) === null) {
    return null;
  }
  const { readKm } = createUnitReaders(data.units);
  return {
    currentCapacityKwh: health.current_capacity,
    maxCapacityKwh: readNonZero(health.max_capacity),
    currentRangeKm: readNonZero(readKm(health.current_range)),
    maxRangeKm: readNonZero(readKm(health.max_range)),
    healthPercent: readNonZero(health.battery_health_percentage),
  };
}

export function mapUpdates(data) {
  return requireList(data.updates, 'updates').map(update => ({
    id: requireId(update?.update_id, 'update_id'),
    startAt: requireField(readTimestamp(update.start_date), 'start_date'),
    endAt: readTimestamp(update.end_date),
    // The version can end in a space and a build hash.
    version: readText(update.version)?.split(' ')[0] ?? null,
  }));
}

export function mapTeslaMateUrl(data) {
  return readText(data.settings?.teslamate_urls?.base_url);
}
