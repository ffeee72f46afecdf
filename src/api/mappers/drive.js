import { calculateEfficiency } from '../../analytics/efficiency';
import memoizeLast from '../../utils/memoizeLast';
import { MINUTE_MS } from '../../utils/time';
import {
  createUnitReaders,
  readNumber,
  readPosition,
  readText,
  readTimestamp,
  requireField,
  requireId,
  requireList,
} from './fields';

/** Signed, because the server omits the energy of a drive that gained range. */
function estimateEnergy(startRangeKm, endRangeKm, efficiencyKwhPerKm) {
  if (
    startRangeKm === null ||
    endRangeKm === null ||
    efficiencyKwhPerKm === null
  ) {
    return null;
  }
  return (startRangeKm - endRangeKm) * efficiencyKwhPerKm;
}

function mapDrive(drive, car, { readKm, readCelsius }) {
  const id = requireId(drive?.drive_id, 'drive_id');
  const startAt = requireField(readTimestamp(drive.start_date), 'start_date');
  const endAt = requireField(readTimestamp(drive.end_date), 'end_date');
  const odometer = drive.odometer_details;
  const battery = drive.battery_details;
  const distanceKm = requireField(
    readKm(odometer?.odometer_distance),
    'odometer_distance',
  );
  const startRangeKm = readKm(drive.range_rated?.start_range);
  const endRangeKm = readKm(drive.range_rated?.end_range);
  const energyKwh =
    readNumber(drive.energy_consumed_net) ??
    estimateEnergy(startRangeKm, endRangeKm, car.efficiencyKwhPerKm);

  return {
    id,
    carId: car.id,
    startAt,
    endAt,
    startAddress: readText(drive.start_address),
    endAddress: readText(drive.end_address),
    distanceKm,
    durationMin:
      readNumber(drive.duration_min) ??
      Math.round((endAt - startAt) / MINUTE_MS),
    speedMaxKmh: readKm(drive.speed_max),
    startBattery: readNumber(battery?.start_battery_level),
    endBattery: readNumber(battery?.end_battery_level),
    startUsableBattery: readNumber(battery?.start_usable_battery_level),
    startRangeKm,
    endRangeKm,
    startOdometerKm: readKm(odometer.odometer_start),
    endOdometerKm: readKm(odometer.odometer_end),
    outsideTempC: readCelsius(drive.outside_temp_avg),
    energyKwh,
    efficiencyWhKm: calculateEfficiency(energyKwh, distanceKm),
  };
}

function mapDrivePoint(point, readKm, readPointTimestamp) {
  const { lat, lon } = readPosition(point);
  return {
    t: requireField(readPointTimestamp(point?.date), 'date'),
    lat,
    lon,
    speedKmh: readKm(point.speed),
    powerKw: readNumber(point.power),
    elevationM: readNumber(point.elevation),
    batteryLevel: readNumber(point.battery_level),
  };
}

export function mapDrives(data, car) {
  const drives = requireList(data.drives, 'drives');
  // An empty list names no units.
  if (drives.length === 0) {
    return [];
  }
  const unitReaders = createUnitReaders(data.units);
  return drives.map(drive => mapDrive(drive, car, unitReaders));
}

export function mapDriveDetail(data, car) {
  const unitReaders = createUnitReaders(data.units);
  // Up to four consecutive points share each second.
  const readPointTimestamp = memoizeLast(readTimestamp);
  return {
    row: mapDrive(data.drive, car, unitReaders),
    points: requireList(data.drive.drive_details, 'drive_details').map(point =>
      mapDrivePoint(point, unitReaders.readKm, readPointTimestamp),
    ),
  };
}
