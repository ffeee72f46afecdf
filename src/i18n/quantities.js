import {
  KM_PER_MILE,
  METERS_PER_FOOT,
  PSI_PER_BAR,
  convertCelsiusToFahrenheit,
} from '../utils/units';

function defineQuantity(unit, fractionDigits, convert = value => value) {
  return { unit, fractionDigits, convert };
}

/**
 * Returns how each kind of SI value is displayed under the owner's unit
 * settings. `unit` is a key under `units` in the translations.
 */
export default function buildQuantities({
  distanceUnit,
  tempUnit,
  pressureUnit,
}) {
  const isMiles = distanceUnit === 'mi';
  const kmPerUnit = isMiles ? KM_PER_MILE : 1;
  const convertKm = km => km / kmPerUnit;

  return {
    distance: defineQuantity(distanceUnit, 1, convertKm),
    longDistance: defineQuantity(distanceUnit, 0, convertKm),
    speed: defineQuantity(isMiles ? 'mph' : 'kmh', 0, convertKm),
    efficiency: defineQuantity(
      isMiles ? 'whPerMi' : 'whPerKm',
      0,
      whPerKm => whPerKm * kmPerUnit,
    ),
    elevation: isMiles
      ? defineQuantity('ft', 0, meters => meters / METERS_PER_FOOT)
      : defineQuantity('m', 0),
    temperature:
      tempUnit === 'F'
        ? defineQuantity('F', 0, convertCelsiusToFahrenheit)
        : defineQuantity('C', 0),
    pressure:
      pressureUnit === 'psi'
        ? defineQuantity('psi', 0, bar => bar * PSI_PER_BAR)
        : defineQuantity('bar', 1),
    energy: defineQuantity('kwh', 1),
    totalEnergy: defineQuantity('kwh', 0),
    power: defineQuantity('kw', 0),
    watts: defineQuantity('w', 0),
    percent: defineQuantity('percent', 0),
    precisePercent: defineQuantity('percent', 1),
    minutes: defineQuantity('minutes', 0),
    count: defineQuantity(null, 0),
    money: defineQuantity('currency', 2),
    unitPrice: defineQuantity('currency', 3),
    totalMoney: defineQuantity('currency', 0),
    moneyPer100Distance: defineQuantity(
      'currency',
      2,
      perKm => perKm * kmPerUnit * 100,
    ),
  };
}
