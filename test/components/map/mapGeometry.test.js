import {
  buildScaleBar,
  fitCamera,
  getBounds,
  getPixelOffset,
  zoomCamera,
} from '../../../src/components/map/mapGeometry';
import { buildFormatter } from '../buildFormatter';

const SIZE = { width: 360, height: 240 };
// 11.132 km apart: 0.2° × 111.32 km × cos 60°.
const WEST = { lat: 60, lon: 10 };
const EAST = { lat: 60, lon: 10.2 };
const camera = fitCamera(getBounds([WEST, EAST]), SIZE);

test('a fitted route spans the map inside its padding', () => {
  expect(getPixelOffset(WEST, camera).x).toBeCloseTo(-132);
  expect(getPixelOffset(EAST, camera).x).toBeCloseTo(132);
});

test.each([
  ['km', '2 km', 2],
  ['mi', '1 mi', 1.609],
])(
  'the scale bar in %s matches the distance on the ground',
  (distanceUnit, label, lengthKm) => {
    expect(buildScaleBar(camera, buildFormatter({ distanceUnit }))).toEqual({
      label,
      width: expect.closeTo((264 * lengthKm) / 11.132, 1),
    });
  },
);

test('a single position is shown at street scale', () => {
  const markerCamera = fitCamera(getBounds([WEST]), SIZE);
  expect(buildScaleBar(markerCamera, buildFormatter()).label).toBe('200 m');
});

test('zooming keeps the position under the focus still', () => {
  const focus = getPixelOffset(EAST, camera);
  expect(getPixelOffset(EAST, zoomCamera(camera, 3, focus)).x).toBeCloseTo(
    focus.x,
  );
});
