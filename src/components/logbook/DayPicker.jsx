import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import Pill from '../common/Pill';
import CalendarModal from '../history/CalendarModal';
import Stepper from '../common/Stepper';

/** `onSelect` receives a timestamp within the chosen day. */
export default function DayPicker({ dayRange, onSelect }) {
  const { t } = useTranslation();
  const dayLabel = useFormatter().formatDayLabel(dayRange.from);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate({ date }) {
    setIsCalendarOpen(false);
    if (date) {
      onSelect(date.getTime());
    }
  }

  return (
    <Stepper
      style={styles.stepper}
      previous={{
        label: t('logbook.timeline.previous'),
        onPress: () => onSelect(dayRange.from - 1),
      }}
      next={{
        label: t('logbook.timeline.next'),
        disabled: dayRange.to > Date.now(),
        onPress: () => onSelect(dayRange.to),
      }}
    >
      <Pill
        icon="calendar-month"
        label={dayLabel}
        aria-label={t('logbook.timeline.chooseDay', { day: dayLabel })}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <CalendarModal
          mode="single"
          date={new Date(dayRange.from)}
          onConfirm={selectDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    marginVertical: -4,
  },
});
