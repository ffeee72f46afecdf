import { bisector, extent, sort } from 'd3-array';
import simplify from 'simplify-js';

const SIMPLIFY_TOLERANCE_PX = 0.4;

const xBisector = bisector(point => point.x);

const hasValue = point => Number.isFinite(point.y);

/** Returns the sorted, distinct x of every point of `series` that has a value. */
export function listXValues(series) {
  return sort(
    new Set(
      series.flatMap(({ points }) =>
        points.filter(hasValue).map(point => point.x),
      ),
    ),
  );
}

/** Returns the `[min, max]` of the y values of `series` and of `includedValues`. */
export function getYDomain(series, includedValues = []) {
  const values = series.flatMap(({ points }) =>
    extent(points, point => point.y),
  );
  return extent([...values, ...includedValues]);
}

/** Returns the point closest to `x`, or null when `x` is outside `points` or in a gap. */
export function findPointAt(points, x) {
  const index = xBisector.left(points, x);
  const neighbors =
    points[index]?.x === x
      ? [points[index]]
      : [points[index - 1], points[index]];
  return neighbors.every(point => point && hasValue(point))
    ? points[xBisector.center(points, x)]
    : null;
}

/** Splits `points` at gaps and maps them to pixels with `projectPoint`. */
export function projectSegments(points, projectPoint) {
  const segments = [[]];
  for (const point of points) {
    if (hasValue(point)) {
      segments.at(-1).push(projectPoint(point));
    } else {
      segments.push([]);
    }
  }
  return segments.filter(segment => segment.length > 0);
}

/** Drops the vertices that do not change the drawn line. */
export const simplifySegment = segment =>
  simplify(segment, SIMPLIFY_TOLERANCE_PX, true);
