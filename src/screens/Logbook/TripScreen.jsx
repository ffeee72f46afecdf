import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildTrip, findTripName } from '../../analytics/roadTrips';
import MissingDatesNotice from '../../components/history/MissingDatesNotice';
import TripDetail from '../../components/logbook/TripDetail';
import TripToolbar from '../../components/logbook/TripToolbar';
import QueryFallback from '../../components/common/QueryFallback';
import StatisticsPage from '../../components/statistics/StatisticsPage';
import useHistoryRows from '../../hooks/useHistoryRows';
import useLogbook from '../../hooks/useLogbook';
import { getRouteName } from '../../i18n/labels';

export default function TripScreen({ route }) {
  const { t } = useTranslation();
  const { range, isCustom } = route.params;
  const logbook = useLogbook();
  const rowsQuery = useHistoryRows({ range });
  const rows = rowsQuery.data;
  const trip = useMemo(
    () => rows && { range, isCustom, ...buildTrip(rows) },
    [rows, range, isCustom],
  );

  if (!trip) {
    return (
      <StatisticsPage title={t('logbook.trips.title')}>
        <QueryFallback query={rowsQuery} />
      </StatisticsPage>
    );
  }
  const name = findTripName(logbook, trip);
  return (
    <StatisticsPage title={name ?? getRouteName(t, trip)}>
      <TripToolbar trip={trip} name={name} />
      <MissingDatesNotice ranges={rows.missingRanges} />
      <TripDetail
        trip={trip}
        rows={rows}
        title={name ?? getRouteName(t, trip)}
      />
    </StatisticsPage>
  );
}
