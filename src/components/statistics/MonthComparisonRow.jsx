import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import { getCalendarRange } from '../../utils/calendar';
import Figure from '../common/Figure';
import Typography from '../common/Typography';
import { METRICS } from './metricTable';

const MIN_CELL_WIDTH = 76;

/** Shows one result of compareMonth. With `hasHeader`, the compared months are named above it. */
export default function MonthComparisonRow({ metric, comparison, hasHeader }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const cellWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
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
          {/* A blank line keeps the row's height without repeating the dash. */}
          {value === null ? ' ' : texts.value}
        </Typography>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View accessible style={[styles.figure, { flexBasis: cellWidth }]}>
        <Figure kind={quantity} value={comparison.value} variant="subtitle" />
        <Typography variant="caption" color="muted">
          {t(`statistics.month.${metric}`)}
        </Typography>
      </View>
      <View style={[styles.baselines, { flexBasis: 2 * cellWidth }]}>
        {renderBaseline(comparison.previousMonth)}
        {renderBaseline(comparison.previousYear)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: 4,
  },
  figure: { flexGrow: 1 },
  baselines: { flexDirection: 'row', flexGrow: 2, flexShrink: 1, gap: 4 },
  baseline: { flex: 1, alignItems: 'flex-end' },
  header: { marginBottom: 8, textAlign: 'right' },
  value: { textAlign: 'right' },
});
