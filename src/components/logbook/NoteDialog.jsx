import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useLogbookDispatch from '../../hooks/useLogbookDispatch';
import { getRouteName } from '../../i18n/labels';
import { noteSchema } from '../../services/logbook/textForms';
import { saveNote } from '../../store/slices/logbookSlice';
import FormDialog from '../common/FormDialog';
import FormField from '../common/FormField';

export default function NoteDialog({ drive, note, onClose }) {
  const { t } = useTranslation();
  const dispatchForCar = useLogbookDispatch();
  const form = useForm({
    defaultValues: { note },
    resolver: yupResolver(noteSchema),
  });

  function submitNote(values) {
    dispatchForCar(saveNote, { startAt: drive.startAt, note: values.note });
    onClose();
  }

  return (
    <FormDialog
      title={getRouteName(t, drive)}
      form={form}
      onSubmit={submitNote}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="note"
        label={t('logbook.notes.label')}
        autoCapitalize="sentences"
        autoCorrect
        autoFocus
        multiline
        numberOfLines={4}
      />
    </FormDialog>
  );
}
