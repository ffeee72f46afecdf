import { max, rollups } from 'd3-array';

/** Returns the peak power `y` at each battery level `x`. Samples without power are left out. */
export function buildChargeCurve(points) {
  return rollups(
    points.filter(point => point.batteryLevel !== null && point.powerKw > 0),
    samples => max(samples, sample => sample.powerKw),
    point => point.batteryLevel,
  )
    .map(([x, y]) => ({ x, y }))
    .sort((first, second) => first.x - second.x);
}

export function calculateAddedRange({ startRangeKm, endRangeKm }) {
  return startRangeKm === null || endRangeKm === null
    ? null
    : endRangeKm - startRangeKm;
}
