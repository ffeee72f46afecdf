import { range } from 'd3-array';
import {
  thinChargePoints,
  thinDrivePoints,
} from '../../src/analytics/thinning';

const POINT_COUNT = 58560;

function buildPoints(getFields = () => ({}), pointCount = POINT_COUNT) {
  return range(pointCount).map(index => ({
    t: index * 250,
    lat: 48,
    lon: 11 + index * 1e-4,
    speedKmh: 100,
    powerKw: 20,
    elevationM: null,
    batteryLevel: 60,
    ...getFields(index),
  }));
}

test('a short drive is not thinned', () => {
  const points = buildPoints(undefined, 500);
  expect(thinDrivePoints(points)).toEqual(points);
});

test('both ends are kept', () => {
  const points = buildPoints();
  const thinnedPoints = thinDrivePoints(points);
  expect([thinnedPoints[0], thinnedPoints.at(-1)]).toEqual([
    points[0],
    points.at(-1),
  ]);
});

test.each([
  ['speedKmh', 180],
  ['powerKw', -70],
  ['elevationM', 900],
])('a single sample with %s of %d is kept', (field, value) => {
  const points = buildPoints(index =>
    index === 31337 ? { [field]: value } : {},
  );
  expect(thinDrivePoints(points)).toContain(points[31337]);
});

test('a corner of the route is kept', () => {
  const cornerIndex = 20011;
  const points = buildPoints(index => ({
    lat: 48 + Math.max(0, index - cornerIndex) * 1e-4,
    lon: 11 + Math.min(index, cornerIndex) * 1e-4,
  }));
  expect(thinDrivePoints(points)).toContain(points[cornerIndex]);
});

test('a winding, noisy drive keeps under 2,000 points', () => {
  const points = buildPoints(index => ({
    lat: 48 + Math.sin(index / 9) * 1e-3,
    speedKmh: (index * 37) % 131,
    powerKw: (index * 53) % 211,
    elevationM: (index * 71) % 307,
  }));
  expect(thinDrivePoints(points).length).toBeLessThan(2000);
});

test('a drive without positions is still thinned', () => {
  const points = buildPoints(() => ({ lat: null, lon: null }));
  expect(thinDrivePoints(points).length).toBeLessThan(500);
});

test('a charge keeps its peak power', () => {
  const points = buildPoints(
    index => ({ powerKw: index === 777 ? 250 : 90 }),
    1441,
  );
  expect(thinChargePoints(points)).toContain(points[777]);
});
