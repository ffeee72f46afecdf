import { median, pairs } from 'd3-array';
import { MINUTE_MS } from '../utils/time';

const MIN_GAP_MS = 2 * MINUTE_MS;
const MIN_GAP_INTERVAL_COUNT = 5;
// Thinning leaves neighbours up to 1/60 of the duration apart.
const MIN_GAP_DURATION_RATIO = 1 / 50;

/**
 * Returns `{ x, y }` for each of `points` that has `field`, with a null y where
 * readings stop for much longer than their usual interval.
 */
export default function buildTimeSeries(points, field) {
  const readings = points
    .filter(point => point[field] !== null)
    .map(point => ({ x: point.t, y: point[field] }));
  if (readings.length < 2) {
    return readings;
  }
  const intervalsMs = pairs(readings, (first, second) => second.x - first.x);
  const gapThresholdMs = Math.max(
    MIN_GAP_MS,
    MIN_GAP_INTERVAL_COUNT * median(intervalsMs),
    MIN_GAP_DURATION_RATIO * (points.at(-1).t - points[0].t),
  );
  return readings.flatMap((reading, index) =>
    intervalsMs[index] > gapThresholdMs
      ? [reading, { x: reading.x + 1, y: null }]
      : [reading],
  );
}
