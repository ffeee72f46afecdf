import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import { getRouteName } from '../../i18n/labels';
import { getCalendarRange } from '../../utils/calendar';
import ListPanel from '../common/ListPanel';

/** The record drives of findDriveRecords and the biggest day, each leading to its drives. */
export default function RecordList({ records, biggestDay }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const navigation = useNavigation();

  function describeDrive(name, value) {
    const row = records[name];
    return {
      title: t(`statistics.records.${name}`),
      value,
      caption: getRouteName(t, row),
      valueCaption: formatDate('date', row.startAt),
      onPress: () => navigation.navigate('DriveDetail', { row }),
    };
  }

  function describeDay({ day, distanceKm, driveCount }) {
    const range = getCalendarRange(day, 'day');
    return {
      title: t('statistics.records.biggestDay'),
      value: formatQuantity('distance', distanceKm),
      caption: t('common.driveCount', { count: driveCount }),
      valueCaption: formatDate('date', range.from),
      onPress: () => navigation.navigate('Drives', { filter: { range } }),
    };
  }

  const efficiencyEntries = ['mostEfficientDrive', 'leastEfficientDrive']
    .filter(name => records[name] !== null)
    .map(name =>
      describeDrive(
        name,
        formatQuantity('efficiency', records[name].efficiencyWhKm),
      ),
    );
  const entries = [
    describeDrive(
      'longestDrive',
      formatQuantity('distance', records.longestDrive.distanceKm),
    ),
    ...(biggestDay ? [describeDay(biggestDay)] : []),
    ...efficiencyEntries,
  ];

  return (
    <ListPanel
      title={t('statistics.records.list')}
      items={entries}
      describeItem={entry => entry}
    />
  );
}
