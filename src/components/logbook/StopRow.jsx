import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useFormatter from '../../hooks/useFormatter';
import { getPlaceName } from '../../i18n/labels';
import Glyph from '../common/Glyph';
import Typography from '../common/Typography';

// Below this, the loss would display as 0.0%.
const MIN_VISIBLE_LOSS_PERCENT = 0.05;

function selectLossKey(lostPercent) {
  if (lostPercent === null) {
    return 'unknown';
  }
  if (Math.abs(lostPercent) < MIN_VISIBLE_LOSS_PERCENT) {
    return 'none';
  }
  return lostPercent > 0 ? 'lost' : 'gained';
}

export default function StopRow({ stop }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatQuantity } = useFormatter();
  const lineStyle = [styles.line, { backgroundColor: colors.muted }];
  const lossText = t(
    `logbook.timeline.loss.${selectLossKey(stop.lostPercent)}`,
    {
      percent: formatQuantity('precisePercent', Math.abs(stop.lostPercent)),
      range: formatQuantity('distance', Math.abs(stop.lostRangeKm)),
    },
  );
  return (
    <View accessible style={styles.row}>
      <View style={styles.connector}>
        <View style={lineStyle} />
        <Glyph name="alpha-p-circle-outline" color="muted" />
        <View style={lineStyle} />
      </View>
      <View style={styles.text}>
        <Typography variant="label">
          {t('logbook.timeline.parkedAt', {
            place: getPlaceName(t, stop.address),
          })}
        </Typography>
        <Typography variant="caption" color="muted">
          {`${formatQuantity('duration', stop.durationMin)} · ${lossText}`}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the connector with the icons of the rows above and below.
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 12 },
  connector: { width: 36, alignItems: 'center' },
  line: { flex: 1, width: 2, opacity: 0.3 },
  text: { flex: 1, paddingVertical: 12 },
});
