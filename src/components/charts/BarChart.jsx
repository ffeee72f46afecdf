import { extent, greatest } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useFormatter from '../../hooks/useFormatter';
import clamp from '../../utils/clamp';
import buildBarGeometry from './barGeometry';
import BarHighlight from './BarHighlight';
import BarSeries from './BarSeries';
import ChartFrame from './ChartFrame';
import ChartReadout from './ChartReadout';
import ChartScrubber from './ChartScrubber';
import EmptyChart from './EmptyChart';
import useChartLayout from './useChartLayout';

const getBarTitle = bar => bar.title ?? bar.label;

/**
 * Plots `bars`, each `{ value, label, title }`: an SI value of the quantity `yKind`
 * or null, a short axis label, and an optional longer name for the readout.
 * A tap, or the arrow keys and Enter, call `onSelect(index)`.
 * `label` names the chart in its spoken summary.
 */
export default function BarChart({
  label,
  bars,
  yKind,
  height = 132,
  selectedIndex = null,
  onSelect,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatQuantity } = useFormatter();
  const [cursorIndex, setCursorIndex] = useState(null);
  const layout = useChartLayout({
    yDomain: extent([0, ...bars.map(bar => bar.value)]),
    yKind,
    height,
  });
  const geometry = useMemo(
    () => layout.plotSize && buildBarGeometry(bars, layout),
    [bars, layout],
  );
  const highestBar = greatest(bars, bar => bar.value);
  if (!highestBar) {
    return <EmptyChart />;
  }

  const highlightedIndexes = [...new Set([cursorIndex, selectedIndex])].filter(
    index => bars[index],
  );
  const [activeIndex] = highlightedIndexes;
  const activeBar = bars[activeIndex];
  const position = activeBar && getBarTitle(activeBar);
  const value = activeBar && formatQuantity(yKind, activeBar.value);
  const clampIndex = index => clamp(index, 0, bars.length - 1);
  const findIndexAt = pixelX =>
    clampIndex(Math.floor(pixelX / geometry.slotWidth));

  function selectBar(index) {
    setCursorIndex(onSelect ? null : index);
    onSelect?.(index);
  }

  const scrubber = (
    <ChartScrubber
      label={t('details.chart.barSummary', {
        label,
        first: getBarTitle(bars[0]),
        last: getBarTitle(bars.at(-1)),
        highest: getBarTitle(highestBar),
        max: formatQuantity(yKind, highestBar.value),
      })}
      valueRatio={activeBar ? (activeIndex + 1) / bars.length : 0}
      valueText={activeBar && `${position}, ${value}`}
      onScrub={pixelX => setCursorIndex(findIndexAt(pixelX))}
      onTap={pixelX => selectBar(findIndexAt(pixelX))}
      onStep={direction =>
        setCursorIndex(activeBar ? clampIndex(activeIndex + direction) : 0)
      }
      onActivate={activeBar && (() => selectBar(activeIndex))}
      onClear={() => setCursorIndex(null)}
    />
  );

  return (
    <ChartFrame
      layout={layout}
      xTicks={geometry?.xTicks}
      readout={<ChartReadout position={position} value={value} />}
      scrubber={scrubber}
    >
      <View style={[StyleSheet.absoluteFill, activeBar && styles.dimmed]}>
        <BarSeries geometry={geometry} color={colors.primary} />
      </View>
      {highlightedIndexes.map(index => (
        <BarHighlight
          key={index}
          geometry={geometry}
          index={index}
          color={colors.primary}
        />
      ))}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
});
