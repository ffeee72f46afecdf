import AppError from '../../utils/AppError';
import {
  KM_PER_MILE,
  PSI_PER_BAR,
  convertFahrenheitToCelsius,
} from '../../utils/units';

// An unset time arrives as year 1, shifted into the server's time zone.
const EARLIEST_TIMESTAMP = Date.UTC(2000, 0);

const LENGTH_CONVERTERS = { km: km => km, mi: miles => miles * KM_PER_MILE };
const TEMPERATURE_CONVERTERS = {
  C: celsius => celsius,
  F: convertFahrenheitToCelsius,
};
const PRESSURE_CONVERTERS = { bar: bar => bar, psi: psi => psi / PSI_PER_BAR };

export const readNumber = value => (typeof value === 'number' ? value : null);

/** For fields where the server sends 0 in place of null. */
export const readNonZero = value => readNumber(value) || null;

export const readBoolean = value => (typeof value === 'boolean' ? value : null);

export const readText = value =>
  typeof value === 'string' && value !== '' ? value : null;

export function readTimestamp(value) {
  const timestamp = typeof value === 'string' ? Date.parse(value) : NaN;
  return timestamp >= EARLIEST_TIMESTAMP ? timestamp : null;
}

/** Returns `{ lat, lon }`, both null for a missing position or 0,0. */
export function readPosition(source) {
  const lat = readNumber(source?.latitude);
  const lon = readNumber(source?.longitude);
  const isKnown = lat !== null && lon !== null && (lat !== 0 || lon !== 0);
  return isKnown ? { lat, lon } : { lat: null, lon: null };
}

export function requireField(value, field) {
  if (value === null || value === undefined) {
    throw new AppError('invalidResponse', { field });
  }
  return value;
}

export const requireId = (value, field) =>
  requireField(Number.isSafeInteger(value) ? value : null, field);

export const requireObject = (value, field) =>
  requireField(
    typeof value === 'object' && !Array.isArray(value) ? value : null,
    field,
  );

/** An empty list arrives as null. A missing key is not an empty list. */
export function requireList(value, field) {
  return value === null
    ? []
    : requireField(Array.isArray(value) ? value : null, field);
}

function createUnitReader(converters, unit, field) {
  const convert = requireField(
    Object.hasOwn(converters, unit) ? converters[unit] : null,
    field,
  );
  return value => (typeof value === 'number' ? convert(value) : null);
}

/** Returns readers that convert values in the response's own `units` to SI. */
export function createUnitReaders(units) {
  return {
    readKm: createUnitReader(
      LENGTH_CONVERTERS,
      units?.unit_of_length,
      'unit_of_length',
    ),
    readCelsius: createUnitReader(
      TEMPERATURE_CONVERTERS,
      units?.unit_of_temperature,
      'unit_of_temperature',
    ),
    // Servers before 1.18.0 name no pressure unit and always send bar.
    readBar: createUnitReader(
      PRESSURE_CONVERTERS,
      units?.unit_of_pressure ?? 'bar',
      'unit_of_pressure',
    ),
  };
}
