import { groups, pairs, sort, sum } from 'd3-array';
import { getMonthKey, hasRangeOverlap } from '../utils/calendar';
import { HOUR_MS, MINUTES_PER_DAY, MINUTE_MS } from '../utils/time';
import { DISTANCE_TOLERANCE_KM } from '../utils/units';

export const MIN_STOP_HOURS = 6;
export const MIN_STOP_COUNT = 3;
export const MAX_ODOMETER_CHANGE_KM = 1;
const WORST_STOP_COUNT = 5;

// `previous` and `next` are consecutive rows, each a drive or a charge.

export function isOdometerUnchanged(previous, next) {
  const fromKm = previous.endOdometerKm ?? previous.odometerKm ?? null;
  const toKm = next.startOdometerKm ?? next.odometerKm ?? null;
  return (
    fromKm !== null &&
    toKm !== null &&
    Math.abs(toKm - fromKm) < MAX_ODOMETER_CHANGE_KM - DISTANCE_TOLERANCE_KM
  );
}

function isRangeLossMeasurable(previous, next) {
  return (
    previous.endBattery > 0 &&
    next.startRangeKm > 0 &&
    next.startRangeKm <= previous.endRangeKm
  );
}

/** A cold battery reports less range than it holds. Only drives have a usable level. */
function startsWithColdBattery({ startBattery, startUsableBattery }) {
  return (startUsableBattery ?? startBattery) < startBattery;
}

function isParkedBetween(previous, next) {
  return (
    next.startAt - previous.endAt > MIN_STOP_HOURS * HOUR_MS &&
    isOdometerUnchanged(previous, next) &&
    isRangeLossMeasurable(previous, next) &&
    !startsWithColdBattery(next)
  );
}

export function buildStop(previous, next) {
  const lostRangeKm = previous.endRangeKm - next.startRangeKm;
  return {
    from: previous.endAt,
    to: next.startAt,
    address: previous.endAddress ?? previous.address ?? null,
    durationMin: (next.startAt - previous.endAt) / MINUTE_MS,
    lostRangeKm,
    // From the range, because whole battery percentages hide a night's loss.
    lostPercent: (lostRangeKm / previous.endRangeKm) * previous.endBattery,
  };
}

/**
 * Returns the parked stops between `drives` and `charges`, oldest first. A stop
 * that overlaps `gaps` or `missingRanges` may hide a row and is excluded.
 */
export function findParkedStops({ drives, charges, gaps, missingRanges }) {
  const unknownRanges = [...gaps, ...missingRanges];
  return pairs(sort([...drives, ...charges], row => row.startAt))
    .filter(([previous, next]) => isParkedBetween(previous, next))
    .map(([previous, next]) => buildStop(previous, next))
    .filter(stop => !unknownRanges.some(range => hasRangeOverlap(stop, range)));
}

function calculateDrain(stops, efficiencyKwhPerKm) {
  const dayCount = sum(stops, stop => stop.durationMin) / MINUTES_PER_DAY;
  const rangeKmPerDay = sum(stops, stop => stop.lostRangeKm) / dayCount;
  return {
    percentPerDay: sum(stops, stop => stop.lostPercent) / dayCount,
    rangeKmPerDay,
    watts:
      efficiencyKwhPerKm === null
        ? null
        : (rangeKmPerDay * efficiencyKwhPerKm * 1000) / 24,
  };
}

/** Returns the time-weighted drain of `stops` (oldest first), or null with too few. */
export function summarizeParkedDrain(stops, efficiencyKwhPerKm) {
  if (stops.length < MIN_STOP_COUNT) {
    return null;
  }
  const drainingStops = stops
    .filter(stop => stop.lostRangeKm > 0)
    .map(stop => ({ ...stop, ...calculateDrain([stop], efficiencyKwhPerKm) }));
  return {
    ...calculateDrain(stops, efficiencyKwhPerKm),
    stopCount: stops.length,
    range: { from: stops[0].from, to: stops.at(-1).to },
    months: groups(stops, stop => getMonthKey(stop.from)).map(
      ([month, monthStops]) => ({
        month,
        ...calculateDrain(monthStops, efficiencyKwhPerKm),
      }),
    ),
    worstStops: sort(drainingStops, stop => -stop.percentPerDay).slice(
      0,
      WORST_STOP_COUNT,
    ),
  };
}
