import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { PLOT_BLEED, buildGiftedProps } from './giftedLayout';
import { simplifySegment } from './lineGeometry';

/** gifted-charts positions an item by the `spacing` of the items before it. */
function buildItems(vertices, height) {
  return vertices.map(({ x, y }, index) => ({
    value: height - y,
    spacing: (vertices[index + 1]?.x ?? x) - x,
    hideDataPoint: true,
  }));
}

/** One polygon under all `segments`, which returns to the baseline in each gap. */
function buildAreaOutline(segments, baselineY) {
  const origin = { x: 0, y: baselineY };
  const vertices = segments.flatMap(segment => [
    { x: segment[0].x, y: baselineY },
    ...segment,
    { x: segment.at(-1).x, y: baselineY },
  ]);
  return [origin, ...vertices, origin];
}

function buildDataSets({ segments, size, color, areaBaselineY, isDashed }) {
  const origin = { x: 0, y: size.height };
  const buildUnstrokedSet = vertices => ({
    data: buildItems(vertices, size.height),
    color: 'none',
  });
  // The library mounts label views for each item of the first set, so that set is minimal.
  const frameSet = buildUnstrokedSet([origin, { ...origin, x: size.width }]);
  const lineSets = segments.map(segment => ({
    data: buildItems([origin, ...segment], size.height),
    startIndex: 1,
    color,
    strokeLinecap: 'round',
    strokeDashArray: isDashed ? [4, 6] : undefined,
  }));
  if (areaBaselineY === undefined) {
    return [frameSet, ...lineSets];
  }
  const areaSet = buildUnstrokedSet(buildAreaOutline(segments, areaBaselineY));
  // The library mismatches fills and sets unless the area sets come first.
  const areaSets = [frameSet, areaSet].map(set => ({
    ...set,
    areaChart: true,
  }));
  return [...areaSets, ...lineSets];
}

/** Draws `segments` of pixel vertices, filled down to `areaBaselineY` when that is set. */
export default function LineSeries({
  segments,
  size,
  color,
  areaBaselineY,
  isDashed,
}) {
  // The library's default gradient id is the same in every chart.
  const gradientId = useId();
  const renderGradient = () => (
    <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={color} stopOpacity={0.24} />
      <Stop offset="1" stopColor={color} stopOpacity={0.08} />
    </LinearGradient>
  );
  const dataSets = buildDataSets({
    segments: segments.map(simplifySegment),
    size,
    color,
    areaBaselineY,
    isDashed,
  });

  return (
    <View style={[styles.layer, { width: size.width + 2 * PLOT_BLEED }]}>
      <GiftedLineChart
        {...buildGiftedProps(size)}
        // The library keeps its paths in state and does not update them when dataSet changes.
        key={JSON.stringify([size, dataSets])}
        dataSet={dataSets}
        thickness={2}
        spacing={0}
        initialSpacing={PLOT_BLEED}
        overflowBottom={PLOT_BLEED}
        noOfSectionsBelowXAxis={0}
        hideDataPoints
        areaGradientId={gradientId}
        areaGradientComponent={renderGradient}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The library draws lines one pixel above its own baseline.
  layer: { position: 'absolute', top: 1 - PLOT_BLEED, left: -PLOT_BLEED },
});
