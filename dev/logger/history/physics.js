const {
  DAY_MS,
  HOUR_MS,
  YEAR_MS,
  interpolate,
  interpolateAt,
  roundTo,
  sumValues,
} = require('../numbers');

const EFFICIENCY_KWH_PER_KM = 0.16;
const NEW_FULL_RANGE_KM = 470;
const CLIMB_KWH_PER_M = 0.0055;
const CHARGE_EFFICIENCY = { AC: 0.91, DC: 0.96 };
// The battery's power limit at 0%, 10%, ... 100%.
const TAPER_KW = [170, 235, 215, 175, 140, 112, 88, 70, 52, 36, 22];
const CHARGE_STEP_COUNT = 20;

function getFullRangeKm(ageMs) {
  const degradation =
    0.08 * (1 - Math.exp(-Math.max(0, ageMs) / (3 * YEAR_MS)));
  return NEW_FULL_RANGE_KM * (1 - degradation);
}

function getBatteryLevel(rangeKm, fullRangeKm) {
  return Math.round((100 * rangeKm) / fullRangeKm);
}

function getRangeEnergyKwh(rangeKm) {
  return roundTo(rangeKm * EFFICIENCY_KWH_PER_KM, 6);
}

/** A seasonal cycle, a daily cycle and weather that lasts several days. */
function getOutsideTempC(time) {
  const season = -10 * Math.cos((2 * Math.PI * (time - 18 * DAY_MS)) / YEAR_MS);
  const daytime = -4 * Math.cos((2 * Math.PI * (time - 3 * HOUR_MS)) / DAY_MS);
  const weather = 4 * Math.sin(time / (1.7 * DAY_MS));
  return roundTo(10 + season + daytime + weather, 1);
}

function getCruisingKwhPerKm(speedKmh) {
  return 0.118 + 0.0000062 * speedKmh ** 2;
}

function getDriveEnergyKwh({ distanceKm, speedKmh, outsideTempC, climbM }) {
  const climateKw =
    Math.max(0, 16 - outsideTempC, (outsideTempC - 22) * 0.8) * 0.13;
  const recoveredShare = climbM < 0 ? 0.75 : 1;
  return (
    distanceKm * (getCruisingKwhPerKm(speedKmh) + climateKw / speedKmh) +
    climbM * CLIMB_KWH_PER_M * recoveredShare
  );
}

function getDrivePowerKw({ speedKmh, accelerationKmhPerS, climbMPerS = 0 }) {
  const inertiaKw = 0.16 * speedKmh * accelerationKmhPerS;
  return (
    speedKmh * getCruisingKwhPerKm(speedKmh) +
    inertiaKw +
    climbMPerS * CLIMB_KWH_PER_M * 3600
  );
}

function getChargePowerKw(chargerPowerKw, batteryLevel) {
  return Math.min(chargerPowerKw, interpolateAt(TAPER_KW, batteryLevel / 10));
}

/** Splits a charge into steps of equal energy; returns hours per kWh of each. */
function getChargeStepRates(chargerPowerKw, startBattery, endBattery) {
  const rates = [];
  for (let step = 0.5; step < CHARGE_STEP_COUNT; step += 1) {
    const level = interpolate(
      startBattery,
      endBattery,
      step / CHARGE_STEP_COUNT,
    );
    rates.push(1 / getChargePowerKw(chargerPowerKw, level));
  }
  return rates;
}

function getChargeDurationMs(
  chargerPowerKw,
  { startBattery, endBattery, usedKwh },
) {
  const rates = getChargeStepRates(chargerPowerKw, startBattery, endBattery);
  return Math.round((sumValues(rates) / rates.length) * usedKwh * HOUR_MS);
}

module.exports = {
  CHARGE_EFFICIENCY,
  EFFICIENCY_KWH_PER_KM,
  NEW_FULL_RANGE_KM,
  getBatteryLevel,
  getChargeDurationMs,
  getChargePowerKw,
  getChargeStepRates,
  getDriveEnergyKwh,
  getDrivePowerKw,
  getFullRangeKm,
  getOutsideTempC,
  getRangeEnergyKwh,
};
