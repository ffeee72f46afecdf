const {
  HOUR_MS,
  SECOND_MS,
  findFractionalIndex,
  getCumulativeFractions,
  interpolate,
  roundTo,
  sumValues,
} = require('../numbers');
const { getChargePowerKw, getChargeStepRates } = require('./physics');

const SAMPLE_INTERVAL_MS = { AC: 20 * SECOND_MS, DC: 5 * SECOND_MS };
const MAX_UNTAPERED_POWER_KW = 25;

/** Returns a function from a time within `charge` to the sample at that time. */
function createChargeSampler(charge) {
  const { startAt, startBattery, endBattery } = charge;
  const durationMs = Math.max(1, charge.endAt - startAt);
  const meanPowerKw =
    Math.max(charge.usedKwh, charge.addedKwh) / (durationMs / HOUR_MS);
  const isTapered =
    charge.type === 'DC' && meanPowerKw > MAX_UNTAPERED_POWER_KW;
  // The limit sets only the curve's shape; `powerScale` fits it to the row.
  const powerLimitKw = isTapered ? Infinity : 1;
  const rates = getChargeStepRates(powerLimitKw, startBattery, endBattery);
  const powerScale = (meanPowerKw * sumValues(rates)) / rates.length;
  const timeFractions = getCumulativeFractions(rates);

  return time => {
    const fraction =
      findFractionalIndex(timeFractions, (time - startAt) / durationMs) /
      rates.length;
    const level = interpolate(startBattery, endBattery, fraction);
    return {
      time,
      batteryLevel: Math.round(level),
      addedKwh: roundTo(charge.addedKwh * fraction, 2),
      rangeKm: roundTo(
        interpolate(charge.startRangeKm, charge.endRangeKm, fraction),
        2,
      ),
      powerKw: Math.round(getChargePowerKw(powerLimitKw, level) * powerScale),
    };
  };
}

/** Returns the samples up to `endAt`, oldest first. */
function generateChargeSamples(charge, endAt = charge.endAt) {
  const times = [];
  for (
    let time = charge.startAt;
    time < endAt;
    time += SAMPLE_INTERVAL_MS[charge.type]
  ) {
    times.push(time);
  }
  return [...times, endAt].map(createChargeSampler(charge));
}

/** On DC the car reports no phases, 0 A and 2 V. */
function getChargerReadings(type, powerKw) {
  if (type === 'DC') {
    return { chargerPhases: 0, chargerCurrentA: 0, chargerVoltageV: 2 };
  }
  const chargerPhases = powerKw > 7 ? 3 : 1;
  return {
    chargerPhases,
    chargerCurrentA: Math.round((powerKw * 1000) / (230 * chargerPhases)),
    chargerVoltageV: 230,
  };
}

module.exports = {
  createChargeSampler,
  generateChargeSamples,
  getChargerReadings,
};
