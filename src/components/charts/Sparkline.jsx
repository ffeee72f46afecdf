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

/** A trend of `{ x, y }` points with no axes or input. It is decorative without a `label`. */
export default function Sparkline({
  points,
  label,
  color,
  mode = 'area',
  height = 32,
  style,
}) {
  const [size, onLayout] = useLayoutSize();
  const plot = useMemo(() => size && buildPlot(points, size), [points, size]);
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View
      {...accessibilityProps}
      onLayout={onLayout}
      style={[styles.sparkline, { height }, style]}
    >
      {plot && (
        <SeriesLayer points={points} color={color} mode={mode} plot={plot} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { pointerEvents: 'none' },
});
