import { calculateEfficiency } from '../../src/analytics/efficiency';
import { sumTotals } from '../../src/analytics/totals';
import { HOUR_MS } from '../../src/utils/time';

/** Returns the instant `hourCount` hours after local midnight on 10 June 2025. */
export const getTimeAtHour = hourCount =>
  new Date(2025, 5, 10).getTime() + hourCount * HOUR_MS;

function buildRow(startHour) {
  return {
    id: startHour,
    startAt: getTimeAtHour(startHour),
    endAt: getTimeAtHour(startHour + 1),
    durationMin: 60,
    startBattery: 80,
    endBattery: 80,
    startRangeKm: 400,
    endRangeKm: 400,
    outsideTempC: 20,
  };
}

/** Builds a one-hour drive. */
export function buildDrive({
  startHour = 0,
  distanceKm = 50,
  energyKwh = 8,
  ...fields
} = {}) {
  return {
    ...buildRow(startHour),
    startAddress: 'Work',
    endAddress: 'Home',
    startUsableBattery: 80,
    startOdometerKm: 1000,
    endOdometerKm: 1000,
    distanceKm,
    energyKwh,
    efficiencyWhKm: calculateEfficiency(energyKwh, distanceKm),
    ...fields,
  };
}

/** Builds a one-hour charge. */
export function buildCharge({ startHour = 0, ...fields } = {}) {
  return {
    ...buildRow(startHour),
    address: 'Home',
    type: 'AC',
    addedKwh: 10,
    usedKwh: null,
    cost: null,
    odometerKm: 1000,
    ...fields,
  };
}

/** Builds the totals of one drive whose energy is known. */
export function buildTotals({ distanceKm = 0, ...fields }) {
  return {
    ...sumTotals([]),
    driveCount: 1,
    distanceKm,
    driveKwhDistanceKm: distanceKm,
    ...fields,
  };
}
