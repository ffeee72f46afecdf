import { getDayKey } from '../utils/calendar';
import { calculateEfficiency } from './efficiency';

const createDriveTotals = () => ({
  driveCount: 0,
  distanceKm: 0,
  driveMin: 0,
  driveKwh: 0,
  // The distance of the drives whose energy is known: the divisor for averages.
  driveKwhDistanceKm: 0,
});

const createChargeTotals = () => ({
  chargeCount: 0,
  chargeMin: 0,
  addedKwh: 0,
  usedKwh: 0,
  cost: 0,
  pricedKwh: 0,
  unpricedCount: 0,
});

const createTotals = () => ({
  ...createDriveTotals(),
  ...createChargeTotals(),
});

function addDrive(totals, drive) {
  totals.driveCount += 1;
  totals.distanceKm += drive.distanceKm;
  totals.driveMin += drive.durationMin;
  if (drive.energyKwh !== null) {
    totals.driveKwh += drive.energyKwh;
    totals.driveKwhDistanceKm += drive.distanceKm;
  }
  return totals;
}

function addCharge(totals, charge) {
  totals.chargeCount += 1;
  totals.chargeMin += charge.durationMin;
  totals.addedKwh += charge.addedKwh;
  totals.usedKwh += charge.usedKwh ?? charge.addedKwh;
  if (charge.cost === null) {
    totals.unpricedCount += 1;
  } else {
    totals.cost += charge.cost;
    totals.pricedKwh += charge.addedKwh;
  }
  return totals;
}

function sumByDay(rows, createDayTotals, addRow) {
  const totalsByDay = {};
  let dayTotals = null;
  let dayStart = Infinity;
  let latestStartAt = -Infinity;
  for (const row of rows) {
    // Rows usually come newest first, so most share the day of the one before.
    if (row.startAt < dayStart || row.startAt > latestStartAt) {
      const day = getDayKey(row.startAt);
      totalsByDay[day] ??= createDayTotals();
      dayTotals = totalsByDay[day];
      dayStart = new Date(row.startAt).setHours(0, 0, 0, 0);
      latestStartAt = row.startAt;
    }
    addRow(dayTotals, row);
  }
  return totalsByDay;
}

export const sumDrives = drives => drives.reduce(addDrive, createDriveTotals());

export const sumCharges = charges =>
  charges.reduce(addCharge, createChargeTotals());

/** Returns totals keyed by the local day on which each drive starts. */
export const sumDrivesByDay = drives =>
  sumByDay(drives, createDriveTotals, addDrive);

/** Returns totals keyed by the local day on which each charge starts. */
export const sumChargesByDay = charges =>
  sumByDay(charges, createChargeTotals, addCharge);

/** Adds up drive totals, charge totals or both. The result has every field. */
export function sumTotals(totalsList) {
  const sum = createTotals();
  const fields = Object.keys(sum);
  for (const totals of totalsList) {
    for (const field of fields) {
      sum[field] += totals[field] ?? 0;
    }
  }
  return sum;
}

/** Merges objects of totals into one, adding those whose `getKey(key)` is equal. */
export function mergeKeyedTotals(keyedTotalsList, getKey = key => key) {
  const merged = {};
  for (const keyedTotals of keyedTotalsList) {
    for (const key in keyedTotals) {
      const mergedKey = getKey(key);
      merged[mergedKey] ??= createTotals();
      for (const field in keyedTotals[key]) {
        merged[mergedKey][field] += keyedTotals[key][field];
      }
    }
  }
  return merged;
}

export function calculateAverageEfficiency(totals) {
  return calculateEfficiency(totals.driveKwh, totals.driveKwhDistanceKm);
}

/** Returns null when `totals` has drives and none has a known energy. */
export function getKnownDriveEnergy(totals) {
  return totals.driveCount > 0 && totals.driveKwhDistanceKm === 0
    ? null
    : totals.driveKwh;
}

/** Returns null when `totals` has charges and none has a cost. */
export function getKnownCost(totals) {
  return totals.chargeCount > 0 && totals.unpricedCount === totals.chargeCount
    ? null
    : totals.cost;
}
