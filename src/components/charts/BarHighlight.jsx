import { StyleSheet, View } from 'react-native';

/** Covers the bar at `index`, so that highlighting it does not draw the series again. */
export default function BarHighlight({ geometry, index, color }) {
  const { slotWidth, barWidth, barRadius, baselineY, heights } = geometry;
  const shape = {
    left: (index + 0.5) * slotWidth - barWidth / 2,
    top: baselineY - Math.max(heights[index], 0),
    width: barWidth,
    height: Math.abs(heights[index]),
    borderRadius: barRadius,
  };
  return <View style={[styles.bar, shape, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute' },
});
