import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { compareMonth } from '../../analytics/monthlyTotals';
import useFormatter from '../../hooks/useFormatter';
import useSyncStatus from '../../hooks/useSyncStatus';
import { getCalendarRange, isInRange } from '../../utils/calendar';
import ActionButton from '../common/ActionButton';
import Panel from '../common/Panel';
import Typography from '../common/Typography';
import EstimateNote from '../logbook/EstimateNote';
import Columns from '../layout/Columns';
import MonthComparisonRow from './MonthComparisonRow';
import PartialLabel from './PartialLabel';
import Stepper from '../common/Stepper';
import { METRICS } from './metricTable';

/** The figures of `months[index]`, leading to its drives and charges. */
export default function MonthPanel({ months, index, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isComplete } = useSyncStatus();
  const navigation = useNavigation();
  const { month, driveCount, chargeCount, unpricedCount } = months[index];
  const range = getCalendarRange(month, 'month');
  const monthName = formatDate('monthYear', range.from);
  const openList = screen => navigation.navigate(screen, { filter: { range } });

  return (
    <Panel role="group" aria-label={monthName} style={styles.panel}>
      <Stepper
        previous={{
          label: t('statistics.month.previous'),
          disabled: index === 0,
          onPress: () => onSelect(index - 1),
        }}
        next={{
          label: t('statistics.month.next'),
          disabled: index === months.length - 1,
          onPress: () => onSelect(index + 1),
        }}
      >
        <Typography
          role="heading"
          aria-live="polite"
          variant="subtitle"
          style={styles.heading}
        >
          {isInRange(Date.now(), range)
            ? t('statistics.month.soFar', { month: monthName })
            : monthName}
        </Typography>
        {!isComplete && <PartialLabel />}
      </Stepper>
      {Object.keys(METRICS).map((metric, rowIndex) => (
        <MonthComparisonRow
          key={metric}
          metric={metric}
          comparison={compareMonth(months, month, metric)}
          hasHeader={rowIndex === 0}
        />
      ))}
      {unpricedCount > 0 && (
        <Typography variant="caption" color="warning">
          {t('statistics.unpriced', { count: unpricedCount })}
        </Typography>
      )}
      <EstimateNote range={range} />
      <Columns minWidth={120}>
        <ActionButton
          mode="contained-tonal"
          compact
          label={t('common.driveCount', { count: driveCount })}
          disabled={driveCount === 0}
          onPress={() => openList('Drives')}
        />
        <ActionButton
          mode="contained-tonal"
          compact
          label={t('common.chargeCount', { count: chargeCount })}
          disabled={chargeCount === 0}
          onPress={() => openList('Charges')}
        />
      </Columns>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 12, justifyContent: 'space-between' },
  heading: { textAlign: 'center' },
});
