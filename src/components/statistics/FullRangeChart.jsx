import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useChartHeight from '../../hooks/useChartHeight';
import ChartPanel from '../charts/ChartPanel';
import LineChart from '../charts/LineChart';

// A minimum span keeps the scatter of a new battery from filling the axis.
const MIN_AXIS_SPAN_RATIO = 0.1;

/** Plots the `points` of buildFullRangeHistory. */
export default function FullRangeChart({ points }) {
  const { t } = useTranslation();
  const chartHeight = useChartHeight();
  const series = useMemo(
    () => [
      {
        points: points.map(point => ({
          x: point.odometerKm,
          y: point.fullRangeKm,
        })),
        mode: 'area',
        color: 'charging',
      },
    ],
    [points],
  );
  const firstRangeKm = points[0].fullRangeKm;
  const title = t('statistics.battery.chart');

  return (
    <ChartPanel title={title}>
      <LineChart
        label={title}
        series={series}
        xKind="longDistance"
        yKind="longDistance"
        yDomain={[firstRangeKm * (1 - MIN_AXIS_SPAN_RATIO), firstRangeKm]}
        height={chartHeight}
      />
    </ChartPanel>
  );
}
