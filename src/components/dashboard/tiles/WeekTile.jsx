import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  mergeCoverages,
  omitUnconfirmedZero,
} from '../../../analytics/recentUse';
import {
  getKnownCost,
  getKnownDriveEnergy,
  sumTotals,
} from '../../../analytics/totals';
import useFormatter from '../../../hooks/useFormatter';
import useRecentDays from '../../../hooks/useRecentDays';
import {
  selectWeekMetric,
  setWeekMetric,
} from '../../../store/slices/layoutsSlice';
import BarChart from '../../charts/BarChart';
import ChartPanel from '../../charts/ChartPanel';
import Figure from '../../common/Figure';
import PillGroup from '../../common/PillGroup';
import Typography from '../../common/Typography';
import {
  describeCoverage,
  describeMissingData,
  joinCaption,
} from '../tileCaptions';
import UnknownPanel from '../UnknownPanel';

const METRICS = {
  distance: {
    quantity: 'distance',
    rowKind: 'drives',
    getValue: totals => totals.distanceKm,
  },
  energy: {
    quantity: 'energy',
    rowKind: 'drives',
    getValue: getKnownDriveEnergy,
  },
  cost: { quantity: 'money', rowKind: 'charges', getValue: getKnownCost },
};

export default function WeekTile({ icon, title }) {
  const { t } = useTranslation();
  const { formatDate, formatDayLabel } = useFormatter();
  const dispatch = useDispatch();
  const metric = useSelector(selectWeekMetric);
  const { data: days, error } = useRecentDays(7);
  if (!days) {
    const caption = describeMissingData(t, error);
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }

  const { quantity, rowKind, getValue } = METRICS[metric];
  const bars = days.map(({ range, totals, coverage }) => ({
    value: omitUnconfirmedZero(getValue(totals), coverage[rowKind]),
    label: formatDate('weekday', range.from),
    title: formatDayLabel(range.from),
  }));
  const weekTotals = sumTotals(days.map(day => day.totals));
  const weekCoverage = mergeCoverages(days.map(day => day.coverage[rowKind]));
  const caption = joinCaption([
    describeCoverage(t, weekCoverage),
    metric === 'cost' &&
      weekTotals.unpricedCount > 0 &&
      t('dashboard.week.unpriced', { count: weekTotals.unpricedCount }),
  ]);
  const metricPicker = (
    <PillGroup
      label={t('dashboard.week.metric')}
      options={Object.keys(METRICS).map(value => ({
        value,
        label: t(`dashboard.week.metrics.${value}`),
      }))}
      value={metric}
      onChange={value => dispatch(setWeekMetric(value))}
    />
  );

  return (
    <ChartPanel title={title} controls={metricPicker} style={styles.tile}>
      <Figure
        kind={quantity}
        value={omitUnconfirmedZero(getValue(weekTotals), weekCoverage)}
        suffix={t(`dashboard.week.totals.${metric}`)}
      />
      {caption !== '' && (
        <Typography variant="caption" color="muted">
          {caption}
        </Typography>
      )}
      <BarChart label={title} bars={bars} yKind={quantity} height={112} />
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
