import { max, range } from 'd3-array';
import { interpolateColor } from 'react-native-reanimated';

const SHADE_COUNT = 13;

/** Returns `{ maxSpeedKmh, shades, getColor }`, with shades from rest to the top speed of `routes`. */
export default function buildSpeedScale(routes, colors) {
  const maxSpeedKmh = max(routes.flat(), point => point.speedKmh) ?? 0;
  const stops = [colors.primary, colors.charging, colors.warning, colors.error];
  const shades = range(SHADE_COUNT).map(index =>
    interpolateColor(
      (index * (stops.length - 1)) / (SHADE_COUNT - 1),
      range(stops.length),
      stops,
    ),
  );
  const getColor = ({ speedKmh }) =>
    shades[
      speedKmh > 0
        ? Math.round((speedKmh / maxSpeedKmh) * (SHADE_COUNT - 1))
        : 0
    ];
  return { maxSpeedKmh, shades, getColor };
}
