import { estimateChargeType } from '../../analytics/chargeType';
import { MINUTE_MS } from '../../utils/time';
import {
  createUnitReaders,
  readNonZero,
  readNumber,
  readPosition,
  readText,
  readTimestamp,
  requireField,
  requireId,
  requireList,
  requireObject,
} from './fields';

// An open charge with no samples reads as charging indefinitely.
const MAX_AGE_WITHOUT_SAMPLES_MS = 15 * MINUTE_MS;

function mapCharge(charge, carId, { readKm, readCelsius }) {
  const id = requireId(charge?.charge_id, 'charge_id');
  const startAt = requireField(readTimestamp(charge.start_date), 'start_date');
  const endAt = requireField(readTimestamp(charge.end_date), 'end_date');
  const addedKwh = requireField(
    readNumber(charge.charge_energy_added),
    'charge_energy_added',
  );
  const usedKwh = readNumber(charge.charge_energy_used);
  const { lat, lon } = readPosition(charge);

  return {
    id,
    carId,
    startAt,
    endAt,
    address: readText(charge.address),
    addedKwh,
    // Servers from 1.23.0 apply this floor themselves.
    usedKwh: usedKwh === null ? null : Math.max(usedKwh, addedKwh),
    cost: readNonZero(charge.cost),
    startBattery: readNumber(charge.battery_details?.start_battery_level),
    endBattery: readNumber(charge.battery_details?.end_battery_level),
    startRangeKm: readKm(charge.range_rated?.start_range),
    endRangeKm: readKm(charge.range_rated?.end_range),
    odometerKm: readNonZero(readKm(charge.odometer)),
    outsideTempC: readCelsius(charge.outside_temp_avg),
    lat,
    lon,
    type: estimateChargeType({ addedKwh, startAt, endAt }),
    durationMin:
      readNumber(charge.duration_min) ??
      Math.round((endAt - startAt) / MINUTE_MS),
  };
}

function mapChargePoints(samples) {
  const points = samples.map(sample => ({
    t: requireField(readTimestamp(sample?.date), 'date'),
    powerKw: readNumber(sample.charger_details?.charger_power),
    batteryLevel: readNumber(sample.battery_level),
  }));
  // The running charge lists its samples newest first.
  return points.sort((first, second) => first.t - second.t);
}

/** Uses the fast-charger flag, since phase counts are rewritten or cleared. */
function detectChargeType(samples) {
  if (samples.length === 0) {
    return null;
  }
  const fastSamples = samples.filter(
    sample => sample?.fast_charger_info?.fast_charger_present === true,
  );
  return fastSamples.length * 2 > samples.length ? 'DC' : 'AC';
}

export function mapCharges(data, car) {
  const charges = requireList(data.charges, 'charges');
  // An empty list names no units.
  if (charges.length === 0) {
    return [];
  }
  const unitReaders = createUnitReaders(data.units);
  return charges.map(charge => mapCharge(charge, car.id, unitReaders));
}

export function mapChargeDetail(data, car) {
  const row = mapCharge(data.charge, car.id, createUnitReaders(data.units));
  const samples = requireList(data.charge.charge_details, 'charge_details');
  return {
    row: { ...row, type: detectChargeType(samples) ?? row.type },
    points: mapChargePoints(samples),
  };
}

/** Returns `{ row, points }` of the running charge, or null when none runs. */
export function mapCurrentCharge(data, { carId, fetchedAt }) {
  const charge = requireObject(data.charge, 'charge');
  // A finished charge stays on this route for 15 minutes.
  if (charge.is_charging !== true) {
    return null;
  }
  const startAt = requireField(readTimestamp(charge.start_date), 'start_date');
  const samples = requireList(charge.charge_details, 'charge_details');
  if (
    samples.length === 0 &&
    fetchedAt - startAt > MAX_AGE_WITHOUT_SAMPLES_MS
  ) {
    return null;
  }
  const { readKm, readCelsius } = createUnitReaders(data.units);
  // Without samples, every measured field reads as 0.
  const measured = samples.length > 0 ? charge : {};

  return {
    row: {
      id: requireId(charge.charge_id, 'charge_id'),
      carId,
      startAt,
      endAt: null,
      address: readText(charge.address),
      addedKwh: readNumber(charge.charge_energy_added),
      usedKwh: null,
      cost: readNonZero(charge.cost),
      startBattery: readNumber(measured.battery_details?.start_battery_level),
      endBattery: readNumber(measured.battery_details?.current_battery_level),
      startRangeKm: readKm(measured.rated_range?.start_range),
      endRangeKm: readKm(measured.rated_range?.current_range),
      odometerKm: readNonZero(readKm(charge.odometer)),
      outsideTempC: readCelsius(measured.outside_temp_avg),
      lat: null,
      lon: null,
      type: detectChargeType(samples),
      // duration_min is off by the zone offset when the database is not on UTC.
      durationMin: Math.max(0, Math.round((fetchedAt - startAt) / MINUTE_MS)),
    },
    points: mapChargePoints(samples),
  };
}
