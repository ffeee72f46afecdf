import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useChartChoice from '../../hooks/useChartChoice';
import useEfficiencyTrend from '../../hooks/useEfficiencyTrend';
import useFormatter from '../../hooks/useFormatter';
import ChartPanel from '../charts/ChartPanel';
import LineChart from '../charts/LineChart';
import PillGroup from '../common/PillGroup';
import Typography from '../common/Typography';
import QueryFallback from '../common/QueryFallback';

const PERIODS = ['month', 'year', 'all'];

export default function TrendChart({ months }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const [period, setPeriod] = useChartChoice('trendPeriod');
  const trendQuery = useEfficiencyTrend(period, months);
  const trend = trendQuery.data;
  const series = useMemo(() => {
    const points = (trend?.points ?? []).map(point => ({
      x: point.startAt,
      y: point.efficiencyWhKm,
    }));
    return [{ points, mode: 'area', color: 'charging' }];
  }, [trend]);

  function renderTrend() {
    if (!trend) {
      return <QueryFallback query={trendQuery} count={1} height={204} />;
    }
    if (trend.points.length === 0) {
      return (
        <Typography color="muted" style={styles.emptyMessage}>
          {t('statistics.trend.empty')}
        </Typography>
      );
    }
    const dateStyle = trend.interval === 'month' ? 'shortMonthYear' : 'date';
    return (
      <>
        <LineChart
          key={period}
          label={t('statistics.trend.title')}
          series={series}
          yKind="efficiency"
          formatX={timestamp => formatDate(dateStyle, timestamp)}
        />
        <Typography variant="caption" color="muted" style={styles.caption}>
          {t(`statistics.trend.intervals.${trend.interval}`, {
            average: formatQuantity('efficiency', trend.averageWhKm),
          })}
        </Typography>
      </>
    );
  }

  const controls = (
    <PillGroup
      label={t('statistics.trend.period')}
      options={PERIODS.map(value => ({
        value,
        label: t(`statistics.trend.periods.${value}`),
      }))}
      value={period}
      onChange={setPeriod}
    />
  );

  return (
    <ChartPanel title={t('statistics.trend.title')} controls={controls}>
      {renderTrend()}
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: 4 },
  emptyMessage: { textAlign: 'center', paddingVertical: 32 },
});
