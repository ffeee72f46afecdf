import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useChartCursor from '../../hooks/useChartCursor';
import Typography from '../common/Typography';
import ChartFrame from './ChartFrame';
import ChartLegend from './ChartLegend';
import EmptyChart from './EmptyChart';
import LineCursor from './LineCursor';
import { getYDomain } from './lineGeometry';
import LineReadout from './LineReadout';
import LineScrubber from './LineScrubber';
import SeriesLayer from './SeriesLayer';
import { MAX_AXIS_FONT_SCALE } from './useChartLayout';
import useLineModel from './useLineModel';

/**
 * Plots `series`, each `{ points, mode, color, label, isDashed }`.
 * - `points` are `{ x, y }` in SI, sorted by x. A null y is a gap.
 * - `mode` is 'line', 'area' or 'dots', and `color` a key of the theme's colours.
 * - `yKind` is a formatter quantity; `xKind` is one too, or 'time'.
 * - `xDomain` and `yDomain` are `[min, max]` ranges that the axes at least cover.
 * - `cursor` comes from useChartCursor, to share it with other charts.
 * - `label` names the chart in its spoken summary.
 */
export default function LineChart({
  label,
  xKind = 'time',
  height = 132,
  cursor: sharedCursor,
  ...modelProps
}) {
  const { t } = useTranslation();
  const ownCursor = useChartCursor();
  const cursor = sharedCursor ?? ownCursor;
  const model = useLineModel({ ...modelProps, xKind, height });
  const { series, xValues, layout, plot, formatX, formatY } = model;
  if (xValues.length === 0) {
    return <EmptyChart />;
  }

  const [min, max] = getYDomain(series).map(formatY);
  const spokenSummary = t('details.chart.lineSummary', {
    label,
    first: formatX(xValues[0]),
    last: formatX(xValues.at(-1)),
    min,
    max,
  });
  const labelledSeries = series.filter(entry => entry.label);

  return (
    <View>
      <ChartFrame
        layout={layout}
        xTicks={plot?.xAxis.ticks}
        readout={<LineReadout model={model} cursor={cursor} />}
        scrubber={
          <LineScrubber model={model} cursor={cursor} label={spokenSummary} />
        }
      >
        {series.map((entry, index) => (
          <SeriesLayer key={index} {...entry} plot={plot} />
        ))}
        <LineCursor model={model} cursor={cursor} />
      </ChartFrame>
      {plot?.xAxis.unit ? (
        <Typography
          variant="axis"
          color="muted"
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          style={styles.xUnit}
        >
          {plot.xAxis.unit}
        </Typography>
      ) : null}
      {labelledSeries.length > 1 && <ChartLegend series={labelledSeries} />}
    </View>
  );
}

const styles = StyleSheet.create({
  xUnit: { textAlign: 'right' },
});
