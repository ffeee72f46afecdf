import { useState } from 'react';
import useHistoryRows from '../../hooks/useHistoryRows';
import { getCalendarRange } from '../../utils/calendar';
import { DAY_MS } from '../../utils/time';
import QueryFallback from '../common/QueryFallback';
import DayPicker from './DayPicker';
import DayTimeline from './DayTimeline';

// A stop is measured between its neighbouring rows, which can be weeks from the day.
const MARGIN_MS = 28 * DAY_MS;

export default function TimelineTab() {
  const [selectedTime, setSelectedTime] = useState(() => Date.now());
  const dayRange = getCalendarRange(selectedTime, 'day');
  // One query serves every day of a month, so stepping through days does not reload.
  const { from, to } = getCalendarRange(selectedTime, 'month');
  const rowsQuery = useHistoryRows({
    range: { from: from - MARGIN_MS, to: to + MARGIN_MS },
  });

  return (
    <>
      <DayPicker dayRange={dayRange} onSelect={setSelectedTime} />
      {rowsQuery.data ? (
        <DayTimeline
          key={dayRange.from}
          rows={rowsQuery.data}
          dayRange={dayRange}
          onSelectDay={setSelectedTime}
        />
      ) : (
        <QueryFallback query={rowsQuery} />
      )}
    </>
  );
}
