const {
  findFractionalIndex,
  getCumulativeFractions,
  interpolate,
  interpolateAt,
  roundTo,
} = require('../numbers');
const { createRandom } = require('./random');

const HOME_LATITUDE = 51.2;
const HOME_LONGITUDE = 10.2;
const KM_PER_DEGREE_LATITUDE = 111.2;
const KM_PER_DEGREE_LONGITUDE = 69.7;
const DETOUR_FACTOR = 1.28;
// Lateral offset of a segment's midpoint at each subdivision, over its length.
const BEND_RATIOS = [0.12, 0.18, 0.27, 0.14, 0.07, 0.04];

function getCoordinates({ eastKm, northKm }) {
  return {
    lat: roundTo(HOME_LATITUDE + northKm / KM_PER_DEGREE_LATITUDE, 6),
    lon: roundTo(HOME_LONGITUDE + eastKm / KM_PER_DEGREE_LONGITUDE, 6),
  };
}

function getStraightDistanceKm(start, end) {
  return Math.hypot(end.eastKm - start.eastKm, end.northKm - start.northKm);
}

function getRoadDistanceKm(origin, destination) {
  return getStraightDistanceKm(origin, destination) * DETOUR_FACTOR;
}

function subdivideSegments(vertices, bendRatio, random) {
  return vertices.flatMap((end, index) => {
    if (index === 0) {
      return [end];
    }
    const start = vertices[index - 1];
    const east = end.eastKm - start.eastKm;
    const north = end.northKm - start.northKm;
    const longitudinal = random.generateFloat(0.3, 0.7);
    const lateral =
      bendRatio * random.generateFloat(0.5, 1.4) * random.pickItem([-1, 1]);
    const corner = {
      eastKm: start.eastKm + east * longitudinal - north * lateral,
      northKm: start.northKm + north * longitudinal + east * lateral,
    };
    return [corner, end];
  });
}

function createVertices(origin, destination) {
  if (origin.address > destination.address) {
    return createVertices(destination, origin).reverse();
  }
  const random = createRandom(origin.address, destination.address);
  const turningPoint = { eastKm: origin.eastKm + 2, northKm: origin.northKm };
  return BEND_RATIOS.reduce(
    (vertices, bendRatio) => subdivideSegments(vertices, bendRatio, random),
    origin.address === destination.address
      ? [origin, turningPoint, destination]
      : [origin, destination],
  );
}

/** A pair of locations has one road, whatever the direction or the seed. */
function createRoad(origin, destination) {
  const vertices = createVertices(origin, destination);
  const eastValues = vertices.map(vertex => vertex.eastKm);
  const northValues = vertices.map(vertex => vertex.northKm);
  const fractions = getCumulativeFractions(
    vertices
      .slice(1)
      .map((end, index) => getStraightDistanceKm(vertices[index], end)),
  );
  const hillHeightM = Math.min(70, getRoadDistanceKm(origin, destination));

  function getElevationM(fraction) {
    const hillRatio =
      Math.sin(3 * Math.PI * fraction) + Math.sin(7 * Math.PI * fraction) / 3;
    return (
      interpolate(origin.elevationM, destination.elevationM, fraction) +
      hillRatio * hillHeightM
    );
  }

  function getPosition(fraction) {
    const index = findFractionalIndex(fractions, fraction);
    return getCoordinates({
      eastKm: interpolateAt(eastValues, index),
      northKm: interpolateAt(northValues, index),
    });
  }

  function getHeading(fraction) {
    const end = Math.max(
      1,
      Math.ceil(findFractionalIndex(fractions, fraction)),
    );
    const radians = Math.atan2(
      eastValues[end] - eastValues[end - 1],
      northValues[end] - northValues[end - 1],
    );
    return Math.round((radians * 180) / Math.PI + 360) % 360;
  }

  return { getElevationM, getHeading, getPosition };
}

module.exports = { createRoad, getCoordinates, getRoadDistanceKm };
