import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import buildTimeSeries from '../../analytics/timeSeries';
import ChartPanel from '../charts/ChartPanel';
import LineChart from '../charts/LineChart';

/** The panel's height at a font scale of 1, for its placeholders. */
export const TIME_CHART_PANEL_HEIGHT = 234;

/** Plots `field` of `points` over the time span of all the points. */
export default function TimeChartPanel({
  title,
  readout,
  points,
  field,
  kind,
  mode,
  color,
  cursor,
}) {
  const series = useMemo(
    () => [{ points: buildTimeSeries(points, field), mode, color }],
    [points, field, mode, color],
  );
  return (
    <ChartPanel title={title} readout={readout} style={styles.panel}>
      <LineChart
        label={title}
        series={series}
        yKind={kind}
        xDomain={[points[0].t, points.at(-1).t]}
        yDomain={mode === 'area' ? [0, 0] : undefined}
        cursor={cursor}
      />
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
});
