import { HOUR_MS } from '../utils/time';

const MAX_CERTAIN_AC_KW = 12;
const MAX_POSSIBLE_AC_KW = 22;
const AMBIGUOUS_MIDPOINT_KW = (MAX_CERTAIN_AC_KW + MAX_POSSIBLE_AC_KW) / 2;

function calculateAveragePower({ addedKwh, startAt, endAt }) {
  return endAt > startAt ? addedKwh / ((endAt - startAt) / HOUR_MS) : 0;
}

/** List rows carry no type, so it is estimated from the average power. */
export function estimateChargeType(charge) {
  return calculateAveragePower(charge) > AMBIGUOUS_MIDPOINT_KW ? 'DC' : 'AC';
}

/** True when only the samples of `charge` can tell AC from DC. */
export function isChargeTypeAmbiguous(charge) {
  const powerKw = calculateAveragePower(charge);
  return powerKw > MAX_CERTAIN_AC_KW && powerKw <= MAX_POSSIBLE_AC_KW;
}
