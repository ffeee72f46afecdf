const { DAY_MS, HOUR_MS, MINUTE_MS, roundTo } = require('../numbers');
const { planCharge } = require('./charging');
const { assignConsumption } = require('./consumption');
const {
  getBatteryLevel,
  getFullRangeKm,
  getRangeEnergyKwh,
} = require('./physics');
const { planLegs } = require('./schedule');

const FINAL_STATE_OF_CHARGE = 0.6;
const INITIAL_ODOMETER_KM = 42;

function assignOdometers(legs) {
  return legs.reduceRight((odometerKm, leg) => {
    leg.startOdometerKm = odometerKm;
    leg.endOdometerKm = roundTo(odometerKm + leg.distanceKm, 3);
    return leg.endOdometerKm;
  }, INITIAL_ODOMETER_KM);
}

function buildDrive(leg, endRangeKm, fullRangeKm, random) {
  const startRangeKm = roundTo(endRangeKm + leg.rangeLossKm, 2);
  const startBattery = getBatteryLevel(startRangeKm, fullRangeKm);
  const endBattery = getBatteryLevel(endRangeKm, fullRangeKm);
  const isBatteryCold =
    !leg.isReference &&
    leg.outsideTempC < 0 &&
    leg.startAt - leg.parkedAt > 6 * HOUR_MS &&
    random.generateBoolean(0.4);
  return {
    startAt: leg.startAt,
    endAt: leg.endAt,
    startAddress: leg.origin.address,
    endAddress: leg.destination.address,
    distanceKm: leg.distanceKm,
    durationMin: Math.round((leg.endAt - leg.startAt) / MINUTE_MS),
    speedMaxKmh: Math.round(leg.speedKmh + random.generateFloat(20, 36)),
    startBattery,
    endBattery,
    startUsableBattery: startBattery - (isBatteryCold ? 2 : 0),
    endUsableBattery: endBattery - (isBatteryCold ? 1 : 0),
    startRangeKm,
    endRangeKm,
    startOdometerKm: leg.startOdometerKm,
    endOdometerKm: leg.endOdometerKm,
    outsideTempC: leg.outsideTempC,
    energyKwh: getRangeEnergyKwh(leg.rangeLossKm),
    isUnreadable: false,
  };
}

/** Installs an update every few weeks, shortly before a departure. */
function generateUpdates(legs, random) {
  const updates = [];
  let dueAt = Infinity;
  legs.forEach(leg => {
    if (leg.startAt > dueAt || leg.startAt - leg.parkedAt < 10 * HOUR_MS) {
      return;
    }
    const startAt = leg.startAt - 40 * MINUTE_MS;
    const date = new Date(startAt);
    const year = date.getUTCFullYear();
    const week =
      Math.floor((startAt - Date.UTC(year, 0, 1)) / (7 * DAY_MS)) + 1;
    const patch = Math.floor(random.generateFloat(1, 10));
    const hash = Math.floor(random.generateFloat(2 ** 44, 2 ** 48)).toString(
      16,
    );
    updates.push({
      startAt,
      endAt: startAt + 28 * MINUTE_MS,
      version: `${year}.${week}.${patch} ${hash}`,
    });
    dueAt = startAt - random.generateFloat(12, 32) * DAY_MS;
  });
  return updates.reverse();
}

/**
 * Generates one car's rows, oldest first and without ids. The battery is
 * simulated backwards in time, so that every history ends at the same level.
 */
function generateHistory(options, random) {
  const legs = planLegs(options, random);
  assignConsumption(legs, random);
  const odometerKm = assignOdometers(legs);
  const createdAt = legs.at(-1)?.parkedAt ?? options.now;
  const finalFullRangeKm = getFullRangeKm(options.now - createdAt);
  const finalRangeKm = roundTo(finalFullRangeKm * FINAL_STATE_OF_CHARGE, 2);
  const drives = [];
  const charges = [];
  let rangeKm = finalRangeKm;

  legs.forEach((leg, index) => {
    const fullRangeKm = getFullRangeKm(leg.startAt - createdAt);
    const drive = buildDrive(leg, rangeKm, fullRangeKm, random);
    drives.push(drive);
    rangeKm = roundTo(drive.startRangeKm + leg.drainKm, 2);
    const isNewest = charges.length === 0;
    const charge = planCharge(
      { legs, index, endRangeKm: rangeKm, fullRangeKm, isNewest },
      random,
    );
    if (charge) {
      charge.odometerKm = leg.startOdometerKm;
      charges.push(charge);
      rangeKm = charge.startRangeKm;
    }
  });

  return {
    drives: drives.reverse(),
    charges: charges.reverse(),
    updates: generateUpdates(legs, random),
    createdAt,
    odometerKm,
    rangeKm: finalRangeKm,
    fullRangeKm: finalFullRangeKm,
  };
}

module.exports = { generateHistory };
