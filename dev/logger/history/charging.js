const { HOUR_MS, MINUTE_MS, roundTo } = require('../numbers');
const { HOME } = require('./locations');
const {
  CHARGE_EFFICIENCY,
  EFFICIENCY_KWH_PER_KM,
  getBatteryLevel,
  getChargeDurationMs,
  getOutsideTempC,
} = require('./physics');
const { getCoordinates } = require('./roads');

const REFERENCE_CHARGE = { addedKwh: 40, usedKwh: 44, cost: 12 };
const MIN_OVERNIGHT_MS = 6 * HOUR_MS;
const PLUG_IN_DELAY_MS = 1.5 * MINUTE_MS;
const CHARGE_LIMIT = 0.86;

/** Builds a charge row, without id or odometer, that ends at `endRangeKm`. */
function buildCharge({
  location,
  charger,
  startAt,
  endRangeKm,
  fullRangeKm,
  addedKwh,
  usedKwh = roundTo(addedKwh / CHARGE_EFFICIENCY[charger.type], 2),
  cost = null,
}) {
  const startRangeKm = roundTo(
    endRangeKm - addedKwh / EFFICIENCY_KWH_PER_KM,
    2,
  );
  const startBattery = getBatteryLevel(startRangeKm, fullRangeKm);
  const endBattery = getBatteryLevel(endRangeKm, fullRangeKm);
  const durationMs = getChargeDurationMs(charger.powerKw, {
    startBattery,
    endBattery,
    usedKwh,
  });
  const { lat, lon } = getCoordinates(location);
  return {
    startAt,
    endAt: startAt + durationMs,
    address: location.address,
    addedKwh,
    usedKwh,
    cost,
    type: charger.type,
    durationMin: Math.round(durationMs / MINUTE_MS),
    startBattery,
    endBattery,
    startRangeKm,
    endRangeKm,
    lat,
    lon,
    outsideTempC: getOutsideTempC(startAt),
    isUnreadable: false,
  };
}

/** Whether the stop before `leg` has a planned charger and time to use it. */
function hasPlannedCharger({ origin: { charger }, startAt, parkedAt }) {
  return (
    Boolean(charger?.isPlanned) &&
    (charger.type === 'DC' || startAt - parkedAt >= MIN_OVERNIGHT_MS)
  );
}

function getRangeLossSincePlannedChargerKm(legs, legIndex) {
  let rangeKm = 0;
  for (let index = legIndex + 1; index < legs.length; index++) {
    rangeKm += legs[index].rangeLossKm + legs[index].drainKm;
    if (hasPlannedCharger(legs[index])) {
      break;
    }
  }
  return rangeKm;
}

function chooseAddedRangeKm({ legs, index, endRangeKm, fullRangeKm }, random) {
  const leg = legs[index];
  const { charger } = leg.origin;
  const typicalStartKm = fullRangeKm * random.generateFloat(0.22, 0.5);
  if (hasPlannedCharger(leg)) {
    const maxStartKm =
      fullRangeKm * CHARGE_LIMIT -
      getRangeLossSincePlannedChargerKm(legs, index);
    if (leg.origin === HOME && endRangeKm <= maxStartKm) {
      return 0;
    }
    return endRangeKm - Math.min(typicalStartKm, maxStartKm, endRangeKm * 0.6);
  }
  if (
    !charger ||
    charger.isPlanned ||
    !random.generateBoolean(charger.pricePerKwh ? 0.12 : 0.02)
  ) {
    return 0;
  }
  const stopHours = (leg.startAt - leg.parkedAt) / HOUR_MS;
  return Math.min(
    endRangeKm - typicalStartKm,
    (0.7 * stopHours * charger.powerKw) / EFFICIENCY_KWH_PER_KM,
  );
}

function chooseFigures(stop, random) {
  const { origin } = stop.legs[stop.index];
  const targetKwh = chooseAddedRangeKm(stop, random) * EFFICIENCY_KWH_PER_KM;
  if (targetKwh < 3) {
    return null;
  }
  const { type, pricePerKwh } = origin.charger;
  const efficiency =
    CHARGE_EFFICIENCY[type] + random.generateFloat(-0.015, 0.015);
  const isUnpriced = origin === HOME && random.generateBoolean(0.45);
  for (let addedKwh = targetKwh; ; addedKwh -= 0.25) {
    const figures = {
      addedKwh: roundTo(addedKwh, 2),
      usedKwh: roundTo(addedKwh / efficiency, 2),
      cost: isUnpriced
        ? null
        : roundTo((addedKwh / efficiency) * pricePerKwh, 2),
    };
    if (!resemblesReferenceCharge(figures)) {
      return figures;
    }
  }
}

function resemblesReferenceCharge(figures) {
  return Object.keys(REFERENCE_CHARGE).some(
    key => Math.abs(figures[key] - REFERENCE_CHARGE[key]) < 0.1,
  );
}

/** Delays `charge` to 22:00 local time where it still ends before `departAt`. */
function delayToOffPeak(charge, departAt) {
  const delayMs = new Date(charge.startAt).setHours(22, 0) - charge.startAt;
  if (delayMs > 0 && charge.endAt + delayMs < departAt) {
    charge.startAt += delayMs;
    charge.endAt += delayMs;
  }
}

/**
 * Returns the charge in the stop before `legs[index]`, or null. The newest
 * charge of a history (`isNewest`) is always the reference charge.
 */
function planCharge(stop, random) {
  const { legs, index, endRangeKm, fullRangeKm, isNewest } = stop;
  const leg = legs[index];
  if (isNewest && !hasPlannedCharger(leg) && index < legs.length - 1) {
    return null;
  }
  const figures = isNewest ? REFERENCE_CHARGE : chooseFigures(stop, random);
  if (!figures) {
    return null;
  }
  const charge = buildCharge({
    location: leg.origin,
    charger: isNewest ? HOME.charger : leg.origin.charger,
    startAt: leg.parkedAt + PLUG_IN_DELAY_MS,
    endRangeKm,
    fullRangeKm,
    ...figures,
  });
  if (leg.origin === HOME && random.generateBoolean(0.6)) {
    delayToOffPeak(charge, leg.startAt);
  }
  return charge;
}

module.exports = { buildCharge, planCharge };
