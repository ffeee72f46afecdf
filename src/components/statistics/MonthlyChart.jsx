import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMetricValue } from '../../analytics/monthlyTotals';
import useChartChoice from '../../hooks/useChartChoice';
import useChartHeight from '../../hooks/useChartHeight';
import useFormatter from '../../hooks/useFormatter';
import BarChart from '../charts/BarChart';
import ChartPanel from '../charts/ChartPanel';
import PillGroup from '../common/PillGroup';
import Typography from '../common/Typography';
import Stepper from '../common/Stepper';
import buildMonthBar from './buildMonthBar';
import { METRICS } from './metricTable';

const CHART_METRICS = ['distance', 'energy', 'cost'];
const PAGE_SIZE = 12;

/** Plots the page of 12 `months` that holds `index`. Pages are counted from the newest month. */
export default function MonthlyChart({ months, index, onSelect }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const chartHeight = useChartHeight();
  const [metric, setMetric] = useChartChoice('monthlyMetric');
  const pageIndex = Math.floor((months.length - 1 - index) / PAGE_SIZE);
  const endIndex = months.length - pageIndex * PAGE_SIZE;
  const startIndex = Math.max(0, endIndex - PAGE_SIZE);
  const bars = useMemo(
    () =>
      months
        .slice(startIndex, endIndex)
        .map(totals =>
          buildMonthBar(
            formatter,
            totals.month,
            getMetricValue(totals, metric),
          ),
        ),
    [months, startIndex, endIndex, metric, formatter],
  );

  const controls = (
    <PillGroup
      label={t('statistics.monthly.metric')}
      options={CHART_METRICS.map(value => ({
        value,
        label: t(`statistics.monthly.${value}.option`),
      }))}
      value={metric}
      onChange={setMetric}
    />
  );

  return (
    <ChartPanel
      title={t('statistics.monthly.title')}
      controls={controls}
      style={styles.panel}
    >
      <BarChart
        label={t(`statistics.monthly.${metric}.chart`)}
        bars={bars}
        yKind={METRICS[metric].quantity}
        height={chartHeight}
        selectedIndex={index - startIndex}
        onSelect={barIndex => onSelect(startIndex + barIndex)}
      />
      {months.length > PAGE_SIZE && (
        <Stepper
          previous={{
            label: t('statistics.monthly.earlier'),
            disabled: startIndex === 0,
            onPress: () => onSelect(Math.max(0, index - PAGE_SIZE)),
          }}
          next={{
            label: t('statistics.monthly.later'),
            disabled: pageIndex === 0,
            onPress: () => onSelect(index + PAGE_SIZE),
          }}
          style={styles.pager}
        >
          <Typography variant="caption" color="muted">
            {t('common.dateRange.between', {
              first: bars[0].title,
              last: bars.at(-1).title,
            })}
          </Typography>
        </Stepper>
      )}
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-between' },
  pager: { marginTop: 0 },
});
