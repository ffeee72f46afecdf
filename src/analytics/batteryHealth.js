import { bisector, extent, groups, median, sort } from 'd3-array';
import { getCoveredRange } from './coverage';

// Levels are whole percentages, so rounding alone is an error of 1% at 50%.
export const MIN_END_BATTERY_PERCENT = 50;
export const MIN_RANGE_CHARGE_COUNT = 5;
export const MIN_ODOMETER_SPAN_KM = 500;
const RECENT_CHARGE_COUNT = 10;
const ODOMETER_BUCKET_COUNT = 30;

const startBisector = bisector(row => row.startAt);

const calculateFullRange = charge =>
  (charge.endRangeKm / charge.endBattery) * 100;

/** Returns the charges that give a range at 100%, oldest first. */
function selectRangeCharges(charges) {
  return sort(
    charges.filter(
      ({ endBattery, endRangeKm }) =>
        endBattery >= MIN_END_BATTERY_PERCENT && endRangeKm > 0,
    ),
    charge => charge.startAt,
  );
}

/** Returns the median rated range at 100% of the newest charges, or null with too few. */
export function estimateCurrentFullRange(charges) {
  const rangeCharges = selectRangeCharges(charges);
  return rangeCharges.length < MIN_RANGE_CHARGE_COUNT
    ? null
    : median(rangeCharges.slice(-RECENT_CHARGE_COUNT), calculateFullRange);
}

/** Servers before 1.20.0 give charges no odometer, so the preceding drive supplies it. */
function fillOdometers(charges, drives) {
  const sortedDrives = sort(drives, drive => drive.startAt);
  const findPrecedingDrive = charge =>
    sortedDrives[startBisector.left(sortedDrives, charge.startAt) - 1];
  return charges.map(charge => ({
    ...charge,
    odometerKm:
      charge.odometerKm ?? findPrecedingDrive(charge)?.endOdometerKm ?? null,
  }));
}

/**
 * Returns `{ points, chargeCount, range }`, or null with too little data. Each
 * point is the median `{ odometerKm, fullRangeKm }` of one odometer bucket.
 */
export function buildFullRangeHistory({ charges, drives }) {
  const samples = fillOdometers(selectRangeCharges(charges), drives).filter(
    charge => charge.odometerKm !== null,
  );
  const getOdometer = charge => charge.odometerKm;
  const [minKm, maxKm] = extent(samples, getOdometer);
  if (
    samples.length < MIN_RANGE_CHARGE_COUNT ||
    maxKm - minKm < MIN_ODOMETER_SPAN_KM
  ) {
    return null;
  }
  const bucketKm = (maxKm - minKm) / (ODOMETER_BUCKET_COUNT - 1);
  const points = groups(sort(samples, getOdometer), charge =>
    Math.round((charge.odometerKm - minKm) / bucketKm),
  ).map(([, bucket]) => ({
    odometerKm: median(bucket, getOdometer),
    fullRangeKm: median(bucket, calculateFullRange),
  }));
  return {
    points,
    chargeCount: samples.length,
    range: getCoveredRange(samples),
  };
}

/** Without `newCapacityKwh`, returns the server's figure, which is relative to the best logged capacity. */
export function calculateHealthPercent(health, newCapacityKwh) {
  return newCapacityKwh === null
    ? health.healthPercent
    : (health.currentCapacityKwh / newCapacityKwh) * 100;
}
