import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findTripName } from '../../analytics/roadTrips';
import useLogbook from '../../hooks/useLogbook';
import useLogbookDispatch from '../../hooks/useLogbookDispatch';
import { saveCustomTrip } from '../../store/slices/logbookSlice';
import { getCalendarRange } from '../../utils/calendar';
import Pill from '../common/Pill';
import CalendarModal from '../history/CalendarModal';
import TripNameDialog from './TripNameDialog';

/** Asks for dates and a name, then opens the new trip. */
export default function NewTripButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const dispatchForCar = useLogbookDispatch();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [draftTrip, setDraftTrip] = useState(null);

  function selectDates({ startDate, endDate }) {
    setIsCalendarOpen(false);
    if (startDate) {
      const { from } = getCalendarRange(startDate, 'day');
      const { to } = getCalendarRange(endDate ?? startDate, 'day');
      setDraftTrip({ range: { from, to }, isCustom: true });
    }
  }

  function saveTrip(name) {
    dispatchForCar(saveCustomTrip, { range: draftTrip.range, name });
    setDraftTrip(null);
    navigation.navigate('Trip', draftTrip);
  }

  return (
    <View style={styles.row}>
      <Pill
        icon="plus"
        label={t('logbook.trips.add')}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <CalendarModal
          mode="range"
          onConfirm={selectDates}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
      {draftTrip && (
        <TripNameDialog
          trip={draftTrip}
          name={findTripName(logbook, draftTrip)}
          onSave={saveTrip}
          onClose={() => setDraftTrip(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%', marginVertical: -4 },
});
