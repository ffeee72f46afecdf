import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import useLastDrive from '../../hooks/useLastDrive';
import Figure from '../common/Figure';
import MetricPanel from '../common/MetricPanel';
import { describeMissingData } from './tileCaptions';
import UnknownPanel from './UnknownPanel';

export default function LastDrivePanel({ icon, title }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const navigation = useNavigation();
  const { data, error } = useLastDrive();
  if (!data) {
    const caption = describeMissingData(t, error);
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }
  const { drive, isUnread } = data;
  if (!drive) {
    const caption = t(
      isUnread ? 'dashboard.coverage.unread' : 'dashboard.driveTotals.none',
    );
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }
  return (
    <MetricPanel
      icon={icon}
      label={title}
      caption={t('dashboard.consumption.lastDrive', {
        distance: formatQuantity('distance', drive.distanceKm),
      })}
      onPress={() => navigation.navigate('DriveDetail', { row: drive })}
    >
      <Figure kind="efficiency" value={drive.efficiencyWhKm} />
    </MetricPanel>
  );
}
