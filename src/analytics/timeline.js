import { pairs, sort } from 'd3-array';
import { isInRange, hasRangeOverlap } from '../utils/calendar';
import { buildStop, isOdometerUnchanged } from './parkedDrain';

const MIN_STOP_MINUTES = 3;

function buildStopEvent(previous, next) {
  const stop = { kind: 'stop', ...buildStop(previous, next) };
  const isLossKnown =
    isOdometerUnchanged(previous, next) &&
    previous.endBattery > 0 &&
    previous.endRangeKm > 0 &&
    next.startRangeKm > 0;
  return isLossKnown ? stop : { ...stop, lostRangeKm: null, lostPercent: null };
}

const buildRowEvent = (kind, row) => ({
  kind,
  row,
  from: row.startAt,
  to: row.endAt,
});

/**
 * Returns `{ kind, from, to }` for each 'drive', 'charge' and 'stop', oldest first.
 * A stop that overlaps `gaps` or `missingRanges` may hide a row and is excluded.
 */
export function buildTimeline({ drives, charges, gaps, missingRanges }) {
  const unknownRanges = [...gaps, ...missingRanges];
  const rowEvents = sort(
    [
      ...drives.map(row => buildRowEvent('drive', row)),
      ...charges.map(row => buildRowEvent('charge', row)),
    ],
    event => event.from,
  );
  const stopEvents = pairs(rowEvents, (previous, next) =>
    buildStopEvent(previous.row, next.row),
  ).filter(
    stop =>
      stop.durationMin >= MIN_STOP_MINUTES &&
      !unknownRanges.some(range => hasRangeOverlap(stop, range)),
  );
  return sort([...rowEvents, ...stopEvents], event => event.from);
}

/** Includes the events that cross a bound of `range`. */
export const selectEventsInRange = (events, range) =>
  events.filter(
    event => isInRange(event.from, range) || hasRangeOverlap(event, range),
  );

/** Returns the point at `x` when it lies strictly between two of `points`, else null. */
function interpolatePoint(points, x) {
  const segment = pairs(points).find(
    ([left, right]) => left.x < x && x < right.x,
  );
  if (!segment) {
    return null;
  }
  const [left, right] = segment;
  return {
    x,
    y: left.y + ((right.y - left.y) * (x - left.x)) / (right.x - left.x),
  };
}

/** Returns the battery level `y` at each start and end `x` within `range`, interpolated at its bounds. */
export function buildBatterySeries({ drives, charges }, { from, to }) {
  const points = sort(
    [...drives, ...charges]
      .flatMap(row => [
        { x: row.startAt, y: row.startBattery },
        { x: row.endAt, y: row.endBattery },
      ])
      .filter(point => point.y !== null),
    point => point.x,
  );
  return [
    interpolatePoint(points, from),
    ...points.filter(({ x }) => x >= from && x <= to),
    interpolatePoint(points, to),
  ].filter(Boolean);
}
