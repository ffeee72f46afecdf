const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const YEAR_MS = 365.25 * DAY_MS;

function roundTo(value, decimalCount) {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

function clamp(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** Reads `values` at a fractional `index`. */
function interpolateAt(values, index) {
  const lower = Math.min(Math.floor(index), values.length - 2);
  return interpolate(values[lower], values[lower + 1], index - lower);
}

/** The inverse of interpolateAt, for strictly ascending `values`. */
function findFractionalIndex(values, value) {
  const upper = values.findIndex(candidate => candidate > value);
  if (upper === -1) {
    return values.length - 1;
  }
  return upper - (values[upper] - value) / (values[upper] - values[upper - 1]);
}

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the running share of the total, from 0 to exactly 1. */
function getCumulativeFractions(weights) {
  const totals = [0];
  weights.forEach((weight, index) => totals.push(totals[index] + weight));
  return totals.map(total => total / totals[weights.length]);
}

module.exports = {
  SECOND_MS,
  MINUTE_MS,
  HOUR_MS,
  DAY_MS,
  YEAR_MS,
  clamp,
  findFractionalIndex,
  getCumulativeFractions,
  interpolate,
  interpolateAt,
  roundTo,
  sumValues,
};
