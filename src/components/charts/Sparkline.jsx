import { extent } from 'd3-array';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useLayoutSize from '../../hooks/useLayoutSize';
import SeriesLayer from './SeriesLayer';

function calculateRatio(value, [min, max]) {
  return min === max ? 0.5 : (value - min) / (max - min);
}

function buildPlot(points, size) {
  const xDomain = extent(points, point => point.x);
  const yDomain = extent(points, point => point.y);
  return {
    size,
    baselineY: size.height,
    projectPoint: ({ x, y }) => ({
      x: calculateRatio(x, xDomain) * size.width,
      y: (1 - calculateRatio(y, yDomain)) * size.height,
    }),
  };
}

/** A trend of `{ x, y }` points with no axes or input. */
export default function Sparkline({ points, label, height, style }) {
  const [size, layoutProps] = useLayoutSize();
  const plot = useMemo(() => size && buildPlot(points, size), [points, size]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      {...layoutProps}
      style={[styles.sparkline, { height }, style]}
    >
      {plot && <SeriesLayer points={points} mode="area" plot={plot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { pointerEvents: 'none' },
});
