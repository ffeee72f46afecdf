import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { UNKNOWN_VALUE } from '../../../i18n/createFormatter';
import MetricPanel from '../../common/MetricPanel';
import StateText from '../StateText';

function describeUpdate(t, status) {
  if (status.state === 'updating') {
    return t('dashboard.software.installing');
  }
  if (status.isUpdateAvailable) {
    return status.updateVersion
      ? t('dashboard.software.availableVersion', {
          version: status.updateVersion,
        })
      : t('dashboard.software.available');
  }
  return t(
    status.softwareVersion
      ? 'dashboard.software.noUpdate'
      : 'dashboard.notReported',
  );
}

export default function SoftwareTile({ icon, title, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MetricPanel
      icon={icon}
      iconColor={status.isUpdateAvailable ? 'warning' : 'primary'}
      label={title}
      caption={describeUpdate(t, status)}
      onPress={() => navigation.navigate('SoftwareHistory')}
    >
      <StateText>{status.softwareVersion ?? UNKNOWN_VALUE}</StateText>
    </MetricPanel>
  );
}
