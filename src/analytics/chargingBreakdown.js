import { groups, sort } from 'd3-array';
import { getCoveredRange } from './coverage';
import { calculateCostPerKwh } from './efficiency';
import { getKnownCost, sumCharges } from './totals';

export const MIN_CHARGE_COUNT = 3;
const MIN_COST_DISTANCE_KM = 100;
const CHARGE_TYPES = ['AC', 'DC'];

/** The server reports an unknown draw as equal to the energy added, so those charges are excluded. */
function calculateLossPercent(charges) {
  const { chargeCount, usedKwh, addedKwh } = sumCharges(
    charges.filter(charge => charge.usedKwh > charge.addedKwh),
  );
  return chargeCount === 0 ? null : (1 - addedKwh / usedKwh) * 100;
}

function summarizeCharges(charges) {
  const totals = sumCharges(charges);
  return {
    ...totals,
    lossPercent: calculateLossPercent(charges),
    costPerKwh: calculateCostPerKwh(totals.cost, totals.pricedKwh),
  };
}

/**
 * Returns `{ total, types, places, range }`, with `places` ranked by energy
 * added, or null with too few charges that added energy.
 */
export function buildChargingBreakdown(charges) {
  if (charges.filter(charge => charge.addedKwh > 0).length < MIN_CHARGE_COUNT) {
    return null;
  }
  const total = summarizeCharges(charges);
  const types = CHARGE_TYPES.map(type => {
    const summary = summarizeCharges(
      charges.filter(charge => charge.type === type),
    );
    const sharePercent = (summary.addedKwh / total.addedKwh) * 100;
    return { type, ...summary, sharePercent };
  });
  const places = groups(charges, charge => charge.address).map(
    ([address, placeCharges]) => ({
      address,
      ...summarizeCharges(placeCharges),
    }),
  );
  return {
    total,
    types,
    places: sort(
      places,
      place => -place.addedKwh,
      place => place.address,
    ),
    range: getCoveredRange(charges),
  };
}

/** Returns the recorded charging cost of each km driven, or null with no cost or too little distance. */
export function calculateChargingCostPerKm(totals) {
  const cost = getKnownCost(totals);
  return cost === null || totals.distanceKm < MIN_COST_DISTANCE_KM
    ? null
    : cost / totals.distanceKm;
}
