import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MIN_EFFICIENCY_RECORD_KM,
  MIN_RECORD_DRIVE_COUNT,
  findBiggestDay,
  findDriveRecords,
} from '../../analytics/records';
import useDayTotals from '../../hooks/useDayTotals';
import useFormatter from '../../hooks/useFormatter';
import Figure from '../common/Figure';
import Columns from '../layout/Columns';
import InsightHeadline from './InsightHeadline';
import InsufficientData from './InsufficientData';
import ListPanel from '../common/ListPanel';
import MethodNote from './MethodNote';
import PartialLabel from './PartialLabel';
import QueryFallback from '../common/QueryFallback';
import RecordList from './RecordList';

export default function RecordsInsight({ rows }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const navigation = useNavigation();
  const daysQuery = useDayTotals();
  const records = useMemo(() => findDriveRecords(rows.drives), [rows]);
  const thresholds = {
    minimum: MIN_RECORD_DRIVE_COUNT,
    distance: formatQuantity('distance', MIN_EFFICIENCY_RECORD_KM),
  };
  if (!records) {
    return <InsufficientData name="records" values={thresholds} />;
  }
  if (!daysQuery.data) {
    return <QueryFallback query={daysQuery} />;
  }

  const { places } = records;
  const facts = [
    {
      label: t('statistics.records.visitedAgain'),
      kind: 'count',
      value: places.filter(place => place.visitCount > 1).length,
    },
    {
      label: t('statistics.records.visitedOnce'),
      kind: 'count',
      value: places.filter(place => place.visitCount === 1).length,
    },
  ];
  const describePlace = ({ address, visitCount, lastVisitAt }) => ({
    title: address,
    value: t('statistics.records.visitCount', { count: visitCount }),
    barFraction: visitCount / places[0].visitCount,
    caption: t('statistics.records.lastVisit', {
      date: formatDate('date', lastVisitAt),
    }),
    onPress: () =>
      navigation.navigate('Drives', { filter: { place: address } }),
  });

  return (
    <>
      <Columns>
        <>
          <InsightHeadline
            icon="map-marker-multiple"
            label={t('statistics.records.headline')}
            caption={t('statistics.records.source', {
              count: rows.drives.length,
            })}
            facts={facts}
          >
            <Figure kind="count" value={places.length} variant="display" />
            <PartialLabel kinds={['drives']} />
          </InsightHeadline>
          <RecordList
            records={records}
            biggestDay={findBiggestDay(daysQuery.data)}
          />
        </>
        <ListPanel
          title={t('statistics.records.places')}
          items={places}
          describeItem={describePlace}
          initialCount={5}
        />
      </Columns>
      <MethodNote
        text={t('statistics.records.method', thresholds)}
        range={records.range}
      />
    </>
  );
}
