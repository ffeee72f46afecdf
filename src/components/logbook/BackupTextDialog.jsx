import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseBackup } from '../../services/logbook/backup';
import { backupTextSchema } from '../../services/logbook/textForms';
import ErrorNotice from '../common/ErrorNotice';
import FormDialog from '../common/FormDialog';
import FormField from '../common/FormField';

export default function BackupTextDialog({ onParsed, onClose }) {
  const { t } = useTranslation();
  const [parseError, setParseError] = useState(null);
  const form = useForm({
    defaultValues: { text: '' },
    resolver: yupResolver(backupTextSchema),
  });

  function submitText({ text }) {
    try {
      onParsed(parseBackup(text));
    } catch (error) {
      setParseError(error);
    }
  }

  return (
    <FormDialog
      title={t('logbook.backup.restore')}
      message={t('logbook.backup.pasteAdvice')}
      confirmLabel={t('logbook.backup.continue')}
      form={form}
      onSubmit={submitText}
      onClose={onClose}
    >
      <ErrorNotice error={parseError} />
      <FormField
        control={form.control}
        name="text"
        label={t('logbook.backup.textLabel')}
        autoFocus
        multiline
        numberOfLines={5}
        contentStyle={styles.input}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  // The margin keeps scrolled text clear of the floating label.
  input: { maxHeight: 160, marginVertical: 12 },
});
