import { bisector, pairs, range } from 'd3-array';
import simplify from 'simplify-js';

const MAX_UNTHINNED_POINTS = 500;
const TIME_BUCKET_COUNT = 120;
const MAX_ROUTE_POINTS = 1000;
const INITIAL_ROUTE_TOLERANCE_M = 5;
const METERS_PER_DEGREE = 111320;

const timeBisector = bisector(point => point.t);

/** Cuts `points`, which are in time order, into half-open index ranges of equal duration. */
function listTimeBuckets(points) {
  const startAt = points[0].t;
  const bucketMs = (points.at(-1).t - startAt) / TIME_BUCKET_COUNT;
  const boundaries = range(1, TIME_BUCKET_COUNT).map(bucketIndex =>
    timeBisector.left(points, startAt + bucketIndex * bucketMs),
  );
  return pairs([0, ...boundaries, points.length], (from, to) => ({ from, to }));
}

/** Returns the indexes of the lowest and highest `field` value in `bucket`, if it has any. */
function findExtremeIndexes(points, bucket, field) {
  let min = Infinity;
  let max = -Infinity;
  let minIndex = null;
  let maxIndex = null;
  for (let index = bucket.from; index < bucket.to; index++) {
    const value = points[index][field];
    if (value !== null && value < min) {
      min = value;
      minIndex = index;
    }
    if (value !== null && value > max) {
      max = value;
      maxIndex = index;
    }
  }
  return minIndex === null ? [] : [minIndex, maxIndex];
}

function findCornerIndexes(points) {
  const origin = points.find(point => point.lat !== null);
  if (!origin) {
    return [];
  }
  const metersPerDegreeLon =
    METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  let vertices = [];
  points.forEach(({ lat, lon }, index) => {
    if (lat !== null) {
      vertices.push({
        x: lon * metersPerDegreeLon,
        y: lat * METERS_PER_DEGREE,
        index,
      });
    }
  });
  let toleranceM = INITIAL_ROUTE_TOLERANCE_M;
  do {
    vertices = simplify(vertices, toleranceM);
    toleranceM *= 2;
  } while (vertices.length > MAX_ROUTE_POINTS);
  return vertices.map(vertex => vertex.index);
}

function thinPoints(points, fields, findExtraIndexes = () => []) {
  if (points.length <= MAX_UNTHINNED_POINTS) {
    return points;
  }
  const indexes = new Set([
    0,
    points.length - 1,
    ...listTimeBuckets(points).flatMap(bucket =>
      fields.flatMap(field => findExtremeIndexes(points, bucket, field)),
    ),
    ...findExtraIndexes(points),
  ]);
  return [...indexes]
    .sort((first, second) => first - second)
    .map(index => points[index]);
}

/** Keeps both ends, the peaks of every series and the corners of the route. */
export function thinDrivePoints(points) {
  return thinPoints(
    points,
    ['speedKmh', 'powerKw', 'elevationM', 'batteryLevel'],
    findCornerIndexes,
  );
}

export function thinChargePoints(points) {
  return thinPoints(points, ['powerKw', 'batteryLevel']);
}
