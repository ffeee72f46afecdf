import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Typography from '../common/Typography';
import { AXIS_LABEL_GAP, MAX_AXIS_FONT_SCALE } from './useChartLayout';

const LABEL_HEIGHT = 24;

/** Centres each label on its tick, inside the chart, and drops any that would overlap. */
function positionXLabels(xTicks, { plotSize, estimateLabelWidth }) {
  const labels = [];
  for (const { ratio, label } of xTicks) {
    const width = estimateLabelWidth(label);
    const left = Math.min(
      ratio * plotSize.width - width / 2,
      plotSize.width + AXIS_LABEL_GAP - width,
    );
    const previous = labels.at(-1);
    if (!previous || left >= previous.left + previous.width - AXIS_LABEL_GAP) {
      labels.push({ label, left, width });
    }
  }
  return labels;
}

function renderLabel(label) {
  return (
    <Typography
      variant="axis"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
    >
      {label}
    </Typography>
  );
}

/**
 * The unit, `readout`, grid and axes around a plot. Its children draw the plot, and
 * `scrubber` takes input above them. `layout` comes from useChartLayout.
 */
export default function ChartFrame({
  layout,
  xTicks,
  readout,
  scrubber,
  children,
}) {
  const { colors } = useTheme();
  const { yAxis, yAxisWidth, height, plotSize } = layout;
  return (
    <View {...layout.layoutProps}>
      <View style={styles.header}>
        <View style={[styles.unit, { minWidth: yAxisWidth }]}>
          {renderLabel(yAxis.unit)}
        </View>
        {readout}
      </View>
      <View
        testID="chart-plot"
        style={[styles.plot, { height, marginLeft: yAxisWidth }]}
      >
        {plotSize && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
            {yAxis.ticks.map(({ ratio, label }) => (
              <View
                key={ratio}
                style={[
                  styles.gridLine,
                  { top: (1 - ratio) * height, backgroundColor: colors.tint },
                ]}
              >
                <View
                  style={[
                    styles.yLabel,
                    {
                      left: -yAxisWidth,
                      width: yAxisWidth - AXIS_LABEL_GAP / 2,
                    },
                  ]}
                >
                  {renderLabel(label)}
                </View>
              </View>
            ))}
            {positionXLabels(xTicks, layout).map(({ label, left, width }) => (
              <View key={left} style={[styles.xLabel, { left, width }]}>
                {renderLabel(label)}
              </View>
            ))}
            {children}
          </View>
        )}
        {plotSize && scrubber}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  unit: { alignItems: 'flex-end', paddingRight: AXIS_LABEL_GAP / 2 },
  plot: { marginTop: 8, marginBottom: LABEL_HEIGHT },
  drawing: { pointerEvents: 'none' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  yLabel: {
    position: 'absolute',
    top: -LABEL_HEIGHT / 2,
    height: LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  xLabel: {
    position: 'absolute',
    top: '100%',
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
