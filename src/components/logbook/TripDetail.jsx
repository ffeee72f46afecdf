import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildTimeline } from '../../analytics/timeline';
import {
  calculateAverageEfficiency,
  getKnownCost,
  getKnownDriveEnergy,
} from '../../analytics/totals';
import EmptyMessage from '../common/EmptyMessage';
import Panel from '../common/Panel';
import Typography from '../common/Typography';
import FigureGrid from '../details/FigureGrid';
import Columns from '../layout/Columns';
import EstimateNote from './EstimateNote';
import EventList from './EventList';
import TripMap from './TripMap';

export default function TripDetail({ trip, rows, title }) {
  const { t } = useTranslation();
  const events = useMemo(() => buildTimeline(rows), [rows]);
  const { totals } = trip;
  if (trip.drives.length === 0) {
    return (
      rows.missingRanges.length === 0 && (
        <EmptyMessage
          icon="map-marker-path"
          title={t('logbook.trips.noDrives')}
          message={t('logbook.trips.noDrivesAdvice')}
        />
      )
    );
  }

  const figures = [
    ['distance', 'longDistance', totals.distanceKm],
    ['drivingTime', 'duration', totals.driveMin],
    ['chargingTime', 'duration', totals.chargeMin],
    ['energy', 'energy', getKnownDriveEnergy(totals)],
    ['efficiency', 'efficiency', calculateAverageEfficiency(totals)],
    ['cost', 'money', getKnownCost(totals)],
  ].map(([name, kind, value]) => ({
    label: t(`logbook.figures.${name}`),
    kind,
    value,
  }));
  return (
    <Columns>
      <>
        <TripMap trip={trip} title={title} />
        <Panel style={styles.summary}>
          <FigureGrid figures={figures} />
          {totals.unpricedCount > 0 && (
            <Typography variant="caption" color="warning">
              {t('statistics.unpriced', { count: totals.unpricedCount })}
            </Typography>
          )}
          <EstimateNote range={trip.range} />
        </Panel>
      </>
      <EventList events={events} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
});
