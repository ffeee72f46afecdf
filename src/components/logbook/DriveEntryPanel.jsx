import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findRule, getDriveTag, isRouteKnown } from '../../analytics/tags';
import useLogbook from '../../hooks/useLogbook';
import useLogbookDispatch from '../../hooks/useLogbookDispatch';
import { tagDrives } from '../../store/slices/logbookSlice';
import Panel from '../common/Panel';
import Pill from '../common/Pill';
import Typography from '../common/Typography';
import NoteDialog from './NoteDialog';
import RuleDialog from './RuleDialog';
import TagPicker from './TagPicker';

/** Edits the tag and note of `drive`, and the rule for its route. */
export default function DriveEntryPanel({ drive }) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const dispatchForCar = useLogbookDispatch();
  const [openDialog, setOpenDialog] = useState(null);
  const note = logbook.notes[drive.startAt] ?? '';
  const rule = findRule(logbook.rules, drive);
  const closeDialog = () => setOpenDialog(null);

  return (
    <Panel style={styles.panel}>
      <Typography role="heading" aria-level={2} variant="subtitle">
        {t('logbook.notes.panelTitle')}
      </Typography>
      <TagPicker
        value={getDriveTag(logbook, drive)}
        onChange={tag => dispatchForCar(tagDrives, { drives: [drive], tag })}
      />
      {note !== '' && <Typography selectable>{note}</Typography>}
      <View style={styles.actions}>
        <Pill
          icon="pencil-outline"
          label={t(note ? 'logbook.notes.edit' : 'logbook.notes.add')}
          onPress={() => setOpenDialog('note')}
        />
        {isRouteKnown(drive) && (
          <Pill
            icon="tag-multiple-outline"
            label={t(rule ? 'logbook.rules.edit' : 'logbook.rules.addForRoute')}
            onPress={() => setOpenDialog('rule')}
          />
        )}
      </View>
      {openDialog === 'note' && (
        <NoteDialog drive={drive} note={note} onClose={closeDialog} />
      )}
      {openDialog === 'rule' && (
        <RuleDialog route={drive} onClose={closeDialog} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 4, paddingBottom: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
