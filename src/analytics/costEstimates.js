import { groups, sort, sum } from 'd3-array';

export const findPrice = (prices, address) =>
  prices.find(price => price.address === address);

/** Returns the fraction of the charge's duration inside the daily window, in local time. */
function calculateOffPeakFraction(
  { startAt, endAt },
  { startMinute, endMinute },
) {
  const durationMs = Math.max(endAt - startAt, 1);
  const chargeEndAt = startAt + durationMs;
  const endDayOffset = endMinute > startMinute ? 0 : 1;
  const start = new Date(startAt);
  const getTimestamp = (dayOffset, minuteOfDay) =>
    new Date(
      start.getFullYear(),
      start.getMonth(),
      start.getDate() + dayOffset,
      0,
      minuteOfDay,
    ).getTime();

  let offPeakMs = 0;
  // The previous day's window can still be open at `startAt`.
  for (
    let dayOffset = -1;
    getTimestamp(dayOffset, startMinute) < chargeEndAt;
    dayOffset++
  ) {
    const from = Math.max(startAt, getTimestamp(dayOffset, startMinute));
    const to = Math.min(
      chargeEndAt,
      getTimestamp(dayOffset + endDayOffset, endMinute),
    );
    offPeakMs += Math.max(0, to - from);
  }
  return offPeakMs / durationMs;
}

/**
 * Prices the energy drawn, spread evenly over the duration of `charge`. Returns
 * null when it has a recorded cost, is still running, or its address has no price.
 */
export function estimateCost(prices, charge) {
  const price = findPrice(prices, charge.address);
  if (!price || charge.cost !== null || charge.endAt === null) {
    return null;
  }
  const drawnKwh = charge.usedKwh ?? charge.addedKwh;
  if (!price.offPeak) {
    return drawnKwh * price.pricePerKwh;
  }
  const offPeakKwh = drawnKwh * calculateOffPeakFraction(charge, price.offPeak);
  return (
    offPeakKwh * price.offPeak.pricePerKwh +
    (drawnKwh - offPeakKwh) * price.pricePerKwh
  );
}

export function sumEstimates(prices, charges) {
  const estimates = charges
    .map(charge => estimateCost(prices, charge))
    .filter(estimate => estimate !== null);
  return { estimatedCount: estimates.length, estimatedCost: sum(estimates) };
}

/** Returns `{ address, unpricedCount }` for each address, most charges without a cost first. */
export function listChargeAddresses(charges) {
  const addresses = groups(
    charges.filter(charge => charge.address !== null),
    charge => charge.address,
  ).map(([address, addressCharges]) => ({
    address,
    unpricedCount: addressCharges.filter(({ cost }) => cost === null).length,
  }));
  return sort(addresses, ({ unpricedCount }) => -unpricedCount);
}
