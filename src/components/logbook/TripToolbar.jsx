import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import useLogbookDispatch from '../../hooks/useLogbookDispatch';
import {
  removeCustomTrip,
  saveCustomTrip,
  saveTripName,
} from '../../store/slices/logbookSlice';
import Pill from '../common/Pill';
import PromptDialog from '../common/PromptDialog';
import Typography from '../common/Typography';
import TripNameDialog from './TripNameDialog';

/** The dates of `trip`, with the actions that rename and delete it. */
export default function TripToolbar({ trip, name }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const navigation = useNavigation();
  const dispatchForCar = useLogbookDispatch();
  const [openDialog, setOpenDialog] = useState(null);
  const { range, isCustom, drives } = trip;
  const closeDialog = () => setOpenDialog(null);

  function renameTrip(newName) {
    if (isCustom) {
      dispatchForCar(saveCustomTrip, { range, name: newName });
    } else {
      const startTimes = drives.map(drive => drive.startAt);
      dispatchForCar(saveTripName, { startTimes, name: newName });
    }
    closeDialog();
  }

  function deleteTrip() {
    navigation.goBack();
    dispatchForCar(removeCustomTrip, { range });
  }

  return (
    <View style={styles.toolbar}>
      <Typography color="muted" style={styles.dates}>
        {formatDateRange(range)}
      </Typography>
      <View style={styles.actions}>
        <Pill
          icon="pencil-outline"
          label={t('logbook.trips.rename')}
          disabled={!isCustom && drives.length === 0}
          onPress={() => setOpenDialog('rename')}
        />
        {isCustom && (
          <Pill
            icon="delete-outline"
            label={t('logbook.trips.delete')}
            onPress={() => setOpenDialog('delete')}
          />
        )}
      </View>
      {openDialog === 'rename' && (
        <TripNameDialog
          trip={trip}
          name={name}
          onSave={renameTrip}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <PromptDialog
          title={t('logbook.trips.deleteTitle', { name })}
          message={t('logbook.trips.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteTrip}
          onDismiss={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginVertical: -4,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 8,
  },
  dates: { flexGrow: 1, flexShrink: 1 },
});
