import { extent, tickStep } from 'd3-array';
import clamp from '../../utils/clamp';

const EQUATOR_LENGTH_M = 40075017;
const MAX_MERCATOR_LATITUDE = 85;
const MIN_SPAN_DEGREES = 0.004;
const FIT_PADDING = 48;
const REGION_MARGIN_FACTOR = 1.5;
const TARGET_SCALE_BAR_WIDTH = 48;
// Pixels across the whole world: from a hemisphere down to a parking space.
const MIN_SCALE = 2 ** 9;
const MAX_SCALE = 2 ** 27;

export const hasPosition = ({ lat, lon }) =>
  Number.isFinite(lat) && Number.isFinite(lon);

/** Web Mercator, in world widths from latitude 0 and longitude 0. y grows southwards. */
export function projectPosition({ lat, lon }) {
  const radians =
    (clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * Math.PI) / 180;
  return { x: lon / 360, y: -Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function widenSpan([min, max]) {
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

export function getBounds(positions) {
  const [south, north] = widenSpan(extent(positions, position => position.lat));
  const [west, east] = widenSpan(extent(positions, position => position.lon));
  return { south, north, west, east };
}

/** Returns the react-native-maps region that shows `bounds`. */
export function fitRegion({ south, north, west, east }) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: (north - south) * REGION_MARGIN_FACTOR,
    longitudeDelta: (east - west) * REGION_MARGIN_FACTOR,
  };
}

/** Returns the camera `{ x, y, scale }` that shows `bounds`: a projected centre, and pixels per world width. */
export function fitCamera({ south, north, west, east }, { width, height }) {
  const topLeft = projectPosition({ lat: north, lon: west });
  const bottomRight = projectPosition({ lat: south, lon: east });
  const subtractPadding = length =>
    Math.max(length - 2 * FIT_PADDING, length / 2);
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    scale: Math.max(
      MIN_SCALE,
      Math.min(
        subtractPadding(width) / (bottomRight.x - topLeft.x),
        subtractPadding(height) / (bottomRight.y - topLeft.y),
      ),
    ),
  };
}

/** Moves the map's content by `deltaX` and `deltaY` pixels. */
export function panCamera({ x, y, scale }, deltaX, deltaY) {
  return {
    x: clamp(x - deltaX / scale, -0.5, 0.5),
    y: clamp(y - deltaY / scale, -0.5, 0.5),
    scale,
  };
}

/** Zooms by `factor` around `focus`, in pixels from the centre. */
export function zoomCamera(camera, factor, focus = { x: 0, y: 0 }) {
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const centeredCamera = panCamera(camera, -focus.x, -focus.y);
  return panCamera({ ...centeredCamera, scale }, focus.x, focus.y);
}

/** Returns the pixel offset of `position` from the centre of `camera`. */
export function getPixelOffset(position, camera) {
  const { x, y } = projectPosition(position);
  return { x: (x - camera.x) * camera.scale, y: (y - camera.y) * camera.scale };
}

/** Returns `{ width, label }` for a round distance in the display unit. */
export function buildScaleBar(camera, formatter) {
  const metersPerPixel =
    EQUATOR_LENGTH_M / Math.cosh(2 * Math.PI * camera.y) / camera.scale;
  const targetM = TARGET_SCALE_BAR_WIDTH * metersPerPixel;
  const isLong =
    formatter.convertQuantity('longDistance', targetM / 1000) >= 0.7;
  // The elevation quantity supplies metres or feet.
  const kind = isLong ? 'longDistance' : 'elevation';
  const targetLength = formatter.convertQuantity(
    kind,
    isLong ? targetM / 1000 : targetM,
  );
  const roundLength = tickStep(0, Math.max(targetLength, 1), 1);
  return {
    width: (TARGET_SCALE_BAR_WIDTH * roundLength) / targetLength,
    label: `${formatter.formatNumber(roundLength)} ${formatter.getUnit(kind)}`,
  };
}
