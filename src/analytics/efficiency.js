import { DISTANCE_TOLERANCE_KM } from '../utils/units';

const MIN_EFFICIENCY_DISTANCE_KM = 0.5;

/** Returns Wh/km, or null when `energyKwh` is unknown or `distanceKm` is under 0.5. */
export function calculateEfficiency(energyKwh, distanceKm) {
  if (
    energyKwh === null ||
    distanceKm < MIN_EFFICIENCY_DISTANCE_KM - DISTANCE_TOLERANCE_KM
  ) {
    return null;
  }
  return (energyKwh * 1000) / distanceKm;
}

/** Returns instantaneous Wh/km, or null while the car is not moving. */
export function calculateLiveConsumption(powerKw, speedKmh) {
  return powerKw === null || !speedKmh ? null : (powerKw * 1000) / speedKmh;
}

/** Returns the price of one kWh, or null when `cost` or `energyKwh` is unknown. */
export function calculateCostPerKwh(cost, energyKwh) {
  return cost === null || !energyKwh ? null : cost / energyKwh;
}
