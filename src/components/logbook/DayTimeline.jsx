import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildBatterySeries,
  buildTimeline,
  selectEventsInRange,
} from '../../analytics/timeline';
import { sumCharges, sumDrives } from '../../analytics/totals';
import useConnection from '../../hooks/useConnection';
import useSyncStatus from '../../hooks/useSyncStatus';
import { isInRange, hasRangeOverlap } from '../../utils/calendar';
import ChartPanel from '../charts/ChartPanel';
import LineChart from '../charts/LineChart';
import ActionButton from '../common/ActionButton';
import EmptyMessage from '../common/EmptyMessage';
import Panel from '../common/Panel';
import FigureGrid from '../details/FigureGrid';
import MissingDatesNotice from '../history/MissingDatesNotice';
import Columns from '../layout/Columns';
import EventList from './EventList';

export default function DayTimeline({ rows, dayRange, onSelectDay }) {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const { error, syncedAt } = useSyncStatus();
  const { from, to } = dayRange;
  const timeline = useMemo(() => buildTimeline(rows), [rows]);
  const series = useMemo(
    () => [{ points: buildBatterySeries(rows, { from, to }), mode: 'area' }],
    [rows, from, to],
  );
  const missingRanges = rows.missingRanges.filter(range =>
    hasRangeOverlap(range, dayRange),
  );
  if ((isOffline || error) && syncedAt !== null && syncedAt < from) {
    return <MissingDatesNotice ranges={[{ from: syncedAt }]} />;
  }
  if (missingRanges.length > 0) {
    return <MissingDatesNotice ranges={missingRanges} />;
  }

  const events = selectEventsInRange(timeline, dayRange);
  if (!events.some(event => event.row)) {
    const previousEvent = timeline.findLast(
      event => event.row && event.from < from,
    );
    return (
      <>
        {events.length > 0 && <EventList events={events} />}
        <EmptyMessage
          icon="timeline-clock-outline"
          title={t('logbook.timeline.empty')}
          message={t('logbook.timeline.emptyAdvice')}
        >
          {previousEvent && (
            <ActionButton
              mode="contained-tonal"
              label={t('logbook.timeline.lastActiveDay')}
              onPress={() => onSelectDay(previousEvent.from)}
            />
          )}
        </EmptyMessage>
      </>
    );
  }

  const startsInDay = row => isInRange(row.startAt, dayRange);
  const { distanceKm, driveMin } = sumDrives(rows.drives.filter(startsInDay));
  const { addedKwh } = sumCharges(rows.charges.filter(startsInDay));
  const figures = [
    {
      label: t('logbook.figures.distance'),
      kind: 'distance',
      value: distanceKm,
    },
    {
      label: t('logbook.figures.drivingTime'),
      kind: 'duration',
      value: driveMin,
    },
    { label: t('logbook.figures.charged'), kind: 'energy', value: addedKwh },
  ];
  return (
    <Columns>
      <>
        <Panel>
          <FigureGrid figures={figures} />
        </Panel>
        <ChartPanel title={t('logbook.timeline.battery')}>
          <LineChart
            label={t('logbook.timeline.battery')}
            series={series}
            yKind="percent"
            xDomain={[from, to]}
            yDomain={[0, 100]}
          />
        </ChartPanel>
      </>
      <EventList events={events} />
    </Columns>
  );
}
