import { useNavigation } from '@react-navigation/native';
import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import {
  MAX_TRIP_GAP_MINUTES,
  MIN_TRIP_DISTANCE_KM,
  findTripName,
} from '../../analytics/roadTrips';
import useFormatter from '../../hooks/useFormatter';
import useLogbook from '../../hooks/useLogbook';
import useRoadTrips from '../../hooks/useRoadTrips';
import { getRouteName } from '../../i18n/labels';
import EmptyMessage from '../common/EmptyMessage';
import MissingDatesNotice from '../history/MissingDatesNotice';
import Columns from '../layout/Columns';
import ListPanel from '../common/ListPanel';
import MethodNote from '../statistics/MethodNote';
import QueryFallback from '../common/QueryFallback';
import NewTripButton from './NewTripButton';

export default function TripsTab() {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatQuantity } = useFormatter();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const { trips, fullQuery } = useRoadTrips();
  const missingRanges = fullQuery.data?.missingRanges;
  const methodText = t('logbook.trips.method', {
    distance: formatQuantity('longDistance', MIN_TRIP_DISTANCE_KM),
    gap: formatQuantity('duration', MAX_TRIP_GAP_MINUTES),
  });

  function describeTrip(trip) {
    const { range, isCustom, totals } = trip;
    return {
      title: findTripName(logbook, trip) ?? getRouteName(t, trip),
      value: formatQuantity(
        'longDistance',
        totals.driveCount > 0 ? totals.distanceKm : null,
      ),
      caption: formatDateRange(range),
      valueCaption: t('common.chargeCount', { count: totals.chargeCount }),
      onPress: () => navigation.navigate('Trip', { range, isCustom }),
    };
  }

  if (trips.length === 0 && missingRanges?.length === 0) {
    return (
      <EmptyMessage
        icon="map-marker-path"
        title={t('logbook.trips.empty')}
        message={methodText}
      >
        <NewTripButton />
      </EmptyMessage>
    );
  }
  return (
    <>
      <NewTripButton />
      <MissingDatesNotice ranges={missingRanges ?? []} />
      <Columns minWidth={440}>
        {groups(trips, trip => formatDate('year', trip.range.from)).map(
          ([year, yearTrips]) => (
            <ListPanel
              key={year}
              title={year}
              items={yearTrips}
              describeItem={describeTrip}
            />
          ),
        )}
      </Columns>
      {!fullQuery.data && <QueryFallback query={fullQuery} count={1} />}
      <MethodNote text={methodText} />
    </>
  );
}
