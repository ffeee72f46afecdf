import { nice, tickStep, ticks } from 'd3-array';

/** Widens a single-value domain, without crossing zero from above. */
function widenFlatDomain([min, max]) {
  if (max - min > 1e-9) {
    return [min, max];
  }
  return [min >= 0 ? Math.max(0, min - 1) : min - 1, max + 1];
}

/**
 * Returns `{ unit, ticks, getRatio }` for the SI `domain` of the quantity `kind`.
 * Ticks are round in the display unit. A ratio runs from 0 to 1 along the axis.
 */
export default function buildValueAxis({ domain, kind, tickCount, formatter }) {
  const convertValue = siValue => formatter.convertQuantity(kind, siValue);
  const [dataMin, dataMax] = widenFlatDomain(domain.map(convertValue));
  // A range of a few units gets whole ticks, since counts have no halves.
  const intervalCount =
    dataMax - dataMin >= 1
      ? Math.min(tickCount, Math.ceil(dataMax) - Math.floor(dataMin))
      : tickCount;
  const [min, max] = nice(dataMin, dataMax, intervalCount);
  const step = tickStep(min, max, intervalCount);
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(step)));
  const getDisplayRatio = value => (value - min) / (max - min);

  return {
    unit: formatter.getUnit(kind),
    ticks: ticks(min, max, intervalCount).map(value => ({
      ratio: getDisplayRatio(value),
      label: formatter.formatNumber(value, fractionDigits),
    })),
    getRatio: siValue => getDisplayRatio(convertValue(siValue)),
  };
}
