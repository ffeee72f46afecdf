import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../../hooks/useFormatter';
import Figure from '../../common/Figure';
import MetricPanel from '../../common/MetricPanel';
import StateText from '../StateText';
import UnknownPanel from '../UnknownPanel';

function describeCharge(t, { formatQuantity, formatDate }, status) {
  const { timeToFullH, scheduledChargeAt, chargeAddedKwh, chargeLimit } =
    status;
  if (timeToFullH !== null) {
    const duration = formatQuantity('duration', timeToFullH * 60);
    return t('dashboard.charging.timeToFull', { duration });
  }
  if (status.chargingState === 'stopped' && scheduledChargeAt !== null) {
    const time = formatDate('time', scheduledChargeAt);
    return t('dashboard.charging.scheduled', { time });
  }
  if (chargeAddedKwh !== null) {
    const energy = formatQuantity('energy', chargeAddedKwh);
    return t('dashboard.charging.added', { energy });
  }
  if (chargeLimit !== null) {
    const limit = formatQuantity('percent', chargeLimit);
    return t('dashboard.charging.limit', { limit });
  }
  return null;
}

export default function ChargingTile({ icon, title, status }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { chargingState } = status;
  if (chargingState === null) {
    const caption = t('common.chargingState.unknown');
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }
  const isCharging = chargingState === 'charging';
  return (
    <MetricPanel
      icon={icon}
      iconColor={isCharging ? 'charging' : 'primary'}
      label={title}
      caption={describeCharge(t, formatter, status)}
      onPress={() => navigation.navigate('Charges')}
    >
      {isCharging ? (
        <Figure kind="power" value={status.chargerPowerKw} />
      ) : (
        <StateText>{t(`common.chargingState.${chargingState}`)}</StateText>
      )}
    </MetricPanel>
  );
}
