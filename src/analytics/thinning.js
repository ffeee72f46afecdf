import simplify from 'simplify-js';

const MAX_UNTHINNED_POINTS = 500;
const TIME_BUCKET_COUNT = 120;
const MAX_ROUTE_POINTS = 1000;
const INITIAL_ROUTE_TOLERANCE_M = 5;
const METERS_PER_DEGREE = 111320;

/** Returns the index of the lowest and highest `field` value in each time bucket. */
function findExtremeIndexes(points, field) {
  const startAt = points[0].t;
  const bucketMs = (points.at(-1).t - startAt + 1) / TIME_BUCKET_COUNT;
  const minIndexes = [];
  const maxIndexes = [];
  for (let index = 0; index < points.length; index++) {
    const value = points[index][field];
    if (value === null) {
      continue;
    }
    const bucket = Math.floor((points[index].t - startAt) / bucketMs);
    if (
      minIndexes[bucket] === undefined ||
      value < points[minIndexes[bucket]][field]
    ) {
      minIndexes[bucket] = index;
    }
    if (
      maxIndexes[bucket] === undefined ||
      value > points[maxIndexes[bucket]][field]
    ) {
      maxIndexes[bucket] = index;
    }
  }
  return [...Object.values(minIndexes), ...Object.values(maxIndexes)];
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
    ...fields.flatMap(field => findExtremeIndexes(points, field)),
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
