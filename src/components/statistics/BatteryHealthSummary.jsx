import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateHealthPercent } from '../../analytics/batteryHealth';
import useBatteryHealth from '../../hooks/useBatteryHealth';
import useFormatter from '../../hooks/useFormatter';
import useNewCapacity from '../../hooks/useNewCapacity';
import ActionButton from '../common/ActionButton';
import Figure from '../common/Figure';
import Notice from '../common/Notice';
import CapacityDialog from './CapacityDialog';
import InsightHeadline from './InsightHeadline';
import QueryFallback from '../common/QueryFallback';
import RefreshErrorNotice from './RefreshErrorNotice';
import { INSIGHTS } from './insightTable';

/** The server's battery figures, or the reason that it has none. */
export default function BatteryHealthSummary() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const healthQuery = useBatteryHealth();
  const [newCapacityKwh] = useNewCapacity();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (!healthQuery.data) {
    return <QueryFallback query={healthQuery} count={1} height={280} />;
  }
  const { isSupported, health, fetchedAt } = healthQuery.data;
  if (!health) {
    const reason = isSupported ? 'noEstimate' : 'unsupported';
    return (
      <Notice
        title={t(`statistics.battery.${reason}.title`)}
        message={t(`statistics.battery.${reason}.advice`)}
      />
    );
  }

  const baseline = newCapacityKwh === null ? 'logged' : 'entered';
  const facts = [
    {
      label: t('statistics.battery.currentCapacity'),
      kind: 'energy',
      value: health.currentCapacityKwh,
    },
    {
      label: t(`statistics.battery.${baseline}.capacity`),
      kind: 'energy',
      value: newCapacityKwh ?? health.maxCapacityKwh,
    },
    {
      label: t('statistics.battery.currentRange'),
      kind: 'longDistance',
      value: health.currentRangeKm,
    },
    {
      label: t('statistics.battery.maxRange'),
      kind: 'longDistance',
      value: health.maxRangeKm,
    },
  ];

  return (
    <>
      <RefreshErrorNotice query={healthQuery} />
      <InsightHeadline
        icon={INSIGHTS.battery.icon}
        label={t('statistics.battery.headline')}
        caption={t(`statistics.battery.${baseline}.caption`, {
          date: formatDate('date', fetchedAt),
        })}
        facts={facts}
        style={styles.headline}
      >
        <Figure
          kind="precisePercent"
          value={calculateHealthPercent(health, newCapacityKwh)}
          variant="display"
        />
      </InsightHeadline>
      <ActionButton
        mode="contained-tonal"
        label={t(`statistics.battery.${baseline}.action`)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CapacityDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1 },
});
