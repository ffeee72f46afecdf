import { HOUR_MS } from '../utils/time';

const ELEVATION_JITTER_M = 5;

/** Uses the timestamps, because the server's duration is in whole minutes. */
export function calculateAverageSpeed({ distanceKm, startAt, endAt }) {
  return endAt > startAt ? distanceKm / ((endAt - startAt) / HOUR_MS) : null;
}

/**
 * Returns `{ ascentM, descentM }`, both null with fewer than two elevations.
 * A change of direction counts only once it reaches 5 m.
 */
export function calculateElevationChange(points) {
  const elevations = points
    .map(point => point.elevationM)
    .filter(Number.isFinite);
  if (elevations.length < 2) {
    return { ascentM: null, descentM: null };
  }
  const totals = { ascentM: 0, descentM: 0 };
  let referenceM = elevations[0];
  let direction = 0;
  for (const elevationM of elevations) {
    const changeM = elevationM - referenceM;
    if (changeM * direction > 0 || Math.abs(changeM) >= ELEVATION_JITTER_M) {
      totals[changeM > 0 ? 'ascentM' : 'descentM'] += Math.abs(changeM);
      direction = Math.sign(changeM);
      referenceM = elevationM;
    }
  }
  return totals;
}
