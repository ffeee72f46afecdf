import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateLiveConsumption } from '../../analytics/efficiency';
import useConsumptionTrace from '../../hooks/useConsumptionTrace';
import useFormatter from '../../hooks/useFormatter';
import Sparkline from '../charts/Sparkline';
import Figure from '../common/Figure';
import MetricPanel from '../common/MetricPanel';

export default function LiveConsumptionPanel({ icon, title, status }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const points = useConsumptionTrace(status);
  const { powerKw, speedKmh } = status;
  const caption =
    speedKmh === 0
      ? t('dashboard.consumption.stationary')
      : t('dashboard.consumption.live', {
          power: formatQuantity('power', powerKw),
          speed: formatQuantity('speed', speedKmh),
        });
  return (
    <MetricPanel icon={icon} label={title} caption={caption}>
      <View style={styles.row}>
        <Figure
          kind="efficiency"
          value={calculateLiveConsumption(powerKw, speedKmh)}
        />
        {points.length > 1 && (
          <Sparkline
            points={points}
            label={t('dashboard.consumption.trace')}
            height={24}
            style={styles.trace}
          />
        )}
      </View>
    </MetricPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 16,
  },
  trace: { flexGrow: 1, flexBasis: 64, marginVertical: 4 },
});
