import { MINUTE_MS } from '../utils/time';

/** Returns the active route's arrival timestamp, rounded to the minute, or null. */
export function calculateArrivalTime({ activeRoute, lastSeenAt }) {
  const minutesToArrival = activeRoute?.minutesToArrival ?? null;
  return minutesToArrival === null
    ? null
    : Math.round(lastSeenAt / MINUTE_MS + minutesToArrival) * MINUTE_MS;
}
