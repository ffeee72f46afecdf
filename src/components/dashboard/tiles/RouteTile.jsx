import { useTranslation } from 'react-i18next';
import useFormatter from '../../../hooks/useFormatter';
import Figure from '../../common/Figure';
import MetricPanel from '../../common/MetricPanel';
import Typography from '../../common/Typography';
import ArrivalTime from '../ArrivalTime';
import ReadingRow from '../ReadingRow';
import UnknownPanel from '../UnknownPanel';

export default function RouteTile({ icon, title, status }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  if (status.activeRoute === null) {
    const caption = t('dashboard.route.none');
    return <UnknownPanel icon={icon} title={title} caption={caption} />;
  }
  const { destination, distanceKm, arrivalBatteryLevel, trafficDelayMin } =
    status.activeRoute;
  const readings = [
    {
      label: t('dashboard.route.arrival'),
      value: <ArrivalTime carId={status.carId} />,
    },
    {
      label: t('dashboard.route.distance'),
      value: <Figure kind="distance" value={distanceKm} variant="title" />,
    },
    {
      label: t('dashboard.route.battery'),
      value: (
        <Figure kind="percent" value={arrivalBatteryLevel} variant="title" />
      ),
    },
  ];
  const caption =
    trafficDelayMin >= 1 &&
    t('dashboard.route.trafficDelay', {
      duration: formatQuantity('duration', trafficDelayMin),
    });
  return (
    <MetricPanel icon={icon} label={title} caption={caption}>
      <Typography variant="subtitle">{destination}</Typography>
      <ReadingRow readings={readings} />
    </MetricPanel>
  );
}
