import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import { getCalendarRange } from '../../utils/calendar';
import Figure from '../common/Figure';
import Typography from '../common/Typography';
import { METRICS } from './metricTable';

/** Shows one result of compareMonth. With `hasHeader`, the compared months are named above it. */
export default function MonthComparisonRow({ metric, comparison, hasHeader }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const { quantity } = METRICS[metric];

  function formatChange(changePercent) {
    const change = formatQuantity('percent', changePercent);
    return Math.round(changePercent) > 0 ? `+${change}` : change;
  }

  function renderBaseline({ month, value, changePercent }) {
    const texts = {
      month: formatDate(
        'shortMonthYear',
        getCalendarRange(month, 'month').from,
      ),
      change: formatChange(changePercent),
      value: formatQuantity(quantity, value),
    };
    return (
      <View
        accessible
        role="group"
        aria-label={t('statistics.month.comparison', texts)}
        style={styles.baseline}
      >
        {hasHeader && (
          <Typography variant="label" color="muted" style={styles.header}>
            {t('statistics.month.versus', texts)}
          </Typography>
        )}
        <Typography>{texts.change}</Typography>
        <Typography variant="caption" color="muted" style={styles.value}>
          {texts.value}
        </Typography>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.figure}>
        <Figure kind={quantity} value={comparison.value} variant="subtitle" />
        <Typography variant="caption" color="muted">
          {t(`statistics.month.${metric}`)}
        </Typography>
      </View>
      {renderBaseline(comparison.previousMonth)}
      {renderBaseline(comparison.previousYear)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  figure: { flex: 1 },
  baseline: { flex: 1, alignItems: 'flex-end' },
  header: { marginBottom: 8, textAlign: 'right' },
  value: { textAlign: 'right' },
});
