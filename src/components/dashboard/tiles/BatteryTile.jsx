import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useFormatter from '../../../hooks/useFormatter';
import Figure from '../../common/Figure';
import Panel from '../../common/Panel';
import StatusBadge from '../../common/StatusBadge';
import Typography from '../../common/Typography';
import BatteryRing from '../BatteryRing';

const CRITICAL_LEVEL = 10;
const LOW_LEVEL = 20;
const MIN_DETAILS_WIDTH = 116;
// Below this window width, the state badge needs part of the gap to fit on one line.
const MIN_REGULAR_WIDTH = 360;

const STATE_ICONS = {
  online: 'parking',
  asleep: 'power-sleep',
  suspended: 'sleep',
  driving: 'steering',
  charging: 'flash',
  updating: 'download',
  offline: 'signal-off',
};

function getRingColor({ state, batteryLevel }) {
  if (state === 'charging') {
    return 'charging';
  }
  if (batteryLevel <= CRITICAL_LEVEL) {
    return 'error';
  }
  return batteryLevel <= LOW_LEVEL ? 'warning' : 'primary';
}

export default function BatteryTile({ status }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isCharging = status.state === 'charging';
  const stateLabel =
    isCharging && status.chargeLimit
      ? t('dashboard.battery.chargingTo', {
          limit: formatter.formatQuantity('percent', status.chargeLimit),
        })
      : t(`dashboard.state.${status.state}`);

  return (
    <Panel style={[styles.tile, width < MIN_REGULAR_WIDTH && styles.compact]}>
      <BatteryRing level={status.batteryLevel} color={getRingColor(status)} />
      <View
        style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}
      >
        <Typography variant="caption" color="muted">
          {t('dashboard.battery.range')}
        </Typography>
        <Figure
          kind="longDistance"
          value={status.ratedRangeKm}
          variant="display"
        />
        <StatusBadge
          icon={STATE_ICONS[status.state]}
          color={isCharging ? 'charging' : 'primary'}
          label={stateLabel}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 20,
  },
  compact: { gap: 12, paddingHorizontal: 12 },
  details: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 4 },
});
