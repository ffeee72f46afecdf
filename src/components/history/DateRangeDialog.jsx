import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCalendarRange, getRecentDaysRange } from '../../utils/calendar';
import ActionButton from '../common/ActionButton';
import PillGroup from '../common/PillGroup';
import PromptDialog from '../common/PromptDialog';
import CalendarModal from './CalendarModal';

function buildPresetRanges(now) {
  const thisMonth = getCalendarRange(now, 'month');
  const thisYear = getCalendarRange(now, 'year');
  return {
    all: {},
    last7Days: getRecentDaysRange(7, now),
    last30Days: getRecentDaysRange(30, now),
    thisMonth,
    lastMonth: getCalendarRange(thisMonth.from - 1, 'month'),
    thisYear,
    lastYear: getCalendarRange(thisYear.from - 1, 'year'),
  };
}

/** Chooses a range of whole days, from presets or a calendar. Render it only while open. */
export default function DateRangeDialog({ range = {}, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const presets = buildPresetRanges(Date.now());
  const presetNames = Object.keys(presets);

  function selectCalendarDates({ startDate, endDate }) {
    onSelect({
      from: startDate && getCalendarRange(startDate, 'day').from,
      to:
        (endDate ?? startDate) &&
        getCalendarRange(endDate ?? startDate, 'day').to,
    });
  }

  if (isCalendarOpen) {
    return (
      <CalendarModal
        mode="range"
        startDate={range.from && new Date(range.from)}
        endDate={range.to && new Date(Math.min(range.to - 1, Date.now()))}
        onConfirm={selectCalendarDates}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <PromptDialog title={t('history.dates.title')} onDismiss={onDismiss}>
      <PillGroup
        label={t('history.dates.title')}
        options={presetNames.map(value => ({
          value,
          label: t(`history.dates.presets.${value}`),
        }))}
        value={presetNames.find(
          name =>
            presets[name].from === range.from && presets[name].to === range.to,
        )}
        onChange={name => onSelect(presets[name])}
      />
      <ActionButton
        mode="contained-tonal"
        icon="calendar-range"
        label={t('history.dates.calendar')}
        onPress={() => setIsCalendarOpen(true)}
      />
    </PromptDialog>
  );
}
