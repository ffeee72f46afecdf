const { DAY_MS, HOUR_MS, roundTo } = require('../numbers');
const {
  EFFICIENCY_KWH_PER_KM,
  getDriveEnergyKwh,
  getOutsideTempC,
} = require('./physics');
const { RECENT_DRIVE_COUNT, REFERENCE_DRIVE } = require('./schedule');

const MAX_DRAIN_KM = 24;
const REFERENCE_KWH_PER_KM =
  REFERENCE_DRIVE.energyKwh / REFERENCE_DRIVE.distanceKm;

/** Moves figures that would be displayed like the reference drive's. */
function avoidReferenceFigures(leg) {
  if (Math.abs(leg.distanceKm - REFERENCE_DRIVE.distanceKm) < 0.2) {
    leg.distanceKm = roundTo(leg.distanceKm + 0.4, 3);
  }
  while (
    Math.abs(Math.abs(leg.energyKwh) - REFERENCE_DRIVE.energyKwh) < 0.06 ||
    Math.abs(Math.abs(leg.energyKwh) / leg.distanceKm - REFERENCE_KWH_PER_KM) <
      0.001
  ) {
    leg.energyKwh *= 1.02;
  }
}

function getParkedDrainKm(durationMs, random) {
  const isSentryOn = random.generateBoolean(0.08);
  const kmPerDay = isSentryOn
    ? random.generateFloat(22, 36)
    : random.generateFloat(1.5, 5);
  return roundTo(Math.min(MAX_DRAIN_KM, (kmPerDay * durationMs) / DAY_MS), 2);
}

/** Adds to each of `legs` (newest first) its energy and the stop before it. */
function assignConsumption(legs, random) {
  legs.forEach((leg, index) => {
    leg.outsideTempC = getOutsideTempC(leg.startAt);
    leg.climbM = leg.destination.elevationM - leg.origin.elevationM;
    if (!leg.isReference) {
      leg.energyKwh = getDriveEnergyKwh(leg) * random.generateFloat(0.93, 1.09);
      if (index < RECENT_DRIVE_COUNT) {
        avoidReferenceFigures(leg);
      }
    }
    leg.rangeLossKm = roundTo(leg.energyKwh / EFFICIENCY_KWH_PER_KM, 2);
    leg.parkedAt = legs[index + 1]?.endAt ?? leg.startAt - 12 * HOUR_MS;
    leg.drainKm = getParkedDrainKm(leg.startAt - leg.parkedAt, random);
  });
}

module.exports = { assignConsumption };
