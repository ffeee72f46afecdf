import { MINUTE_MS } from '../utils/time';
import { calculateLiveConsumption } from './efficiency';

export const MAX_TRACE_POINTS = 30;
const MAX_TRACE_AGE_MS = 5 * MINUTE_MS;

/** Appends `{ x: now, y: Wh/km }` for a moving car, and drops expired `points`. */
export function appendTracePoint(points, status, now) {
  const recentPoints = points.filter(({ x }) => now - x <= MAX_TRACE_AGE_MS);
  const whPerKm = calculateLiveConsumption(status.powerKw, status.speedKmh);
  if (whPerKm === null) {
    return recentPoints;
  }
  return [...recentPoints, { x: now, y: whPerKm }].slice(-MAX_TRACE_POINTS);
}
