import { bisector, sort, sum } from 'd3-array';
import { MINUTE_MS } from '../utils/time';
import { DISTANCE_TOLERANCE_KM } from '../utils/units';
import { getCoveredRange } from './coverage';
import { sumCharges, sumDrives } from './totals';

export const MAX_TRIP_GAP_MINUTES = 120;
export const MIN_TRIP_DISTANCE_KM = 300;

const getStartAt = row => row.startAt;
const startBisector = bisector(getStartAt);
const isDcCharge = row => row.type === 'DC';

function splitAtLongGaps(sortedRows) {
  const chains = [];
  let previousEndAt = -Infinity;
  for (const row of sortedRows) {
    if (row.startAt - previousEndAt > MAX_TRIP_GAP_MINUTES * MINUTE_MS) {
      chains.push([]);
    }
    chains.at(-1).push(row);
    previousEndAt = Math.max(previousEndAt, row.endAt);
  }
  return chains;
}

const isRoadTrip = chain =>
  chain.some(isDcCharge) &&
  sum(chain, row => row.distanceKm) >=
    MIN_TRIP_DISTANCE_KM - DISTANCE_TOLERANCE_KM;

const sliceRange = (sortedRows, { from, to }) =>
  sortedRows.slice(
    startBisector.left(sortedRows, from),
    startBisector.left(sortedRows, to),
  );

/** Returns `{ drives, charges, totals, startAddress, endAddress }`, with the rows oldest first. */
export function buildTrip(rows) {
  const drives = sort(rows.drives, getStartAt);
  const charges = sort(rows.charges, getStartAt);
  return {
    drives,
    charges,
    totals: { ...sumDrives(drives), ...sumCharges(charges) },
    startAddress: drives[0]?.startAddress ?? null,
    endAddress: drives.at(-1)?.endAddress ?? null,
  };
}

/** Returns the detected trips and `customTrips`, newest first, each with `range` and `isCustom`. */
export function listRoadTrips(rows, customTrips) {
  const drives = sort(rows.drives, getStartAt);
  const charges = sort(rows.charges, getStartAt);
  const buildTripInRange = (range, isCustom) => ({
    range,
    isCustom,
    ...buildTrip({
      drives: sliceRange(drives, range),
      charges: sliceRange(charges, range),
    }),
  });
  const chains = splitAtLongGaps(
    sort([...drives, ...charges.filter(isDcCharge)], getStartAt),
  );
  return sort(
    [
      ...chains
        .filter(isRoadTrip)
        .map(chain => buildTripInRange(getCoveredRange(chain), false)),
      ...customTrips.map(({ from, to }) =>
        buildTripInRange({ from, to }, true),
      ),
    ],
    trip => -trip.range.from,
  );
}

export const isSameRange = (first, second) =>
  first.from === second.from && first.to === second.to;

/**
 * Returns the owner's name for `trip`, or null. Any drive of a detected trip can
 * hold the name, so it survives an import that adds an earlier leg.
 */
export function findTripName({ customTrips, tripNames }, trip) {
  const name = trip.isCustom
    ? customTrips.find(customTrip => isSameRange(customTrip, trip.range))?.name
    : trip.drives.map(drive => tripNames[drive.startAt]).find(Boolean);
  return name ?? null;
}
