import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import useServerForm from '../../hooks/useServerForm';
import { getFormUrl } from '../../services/servers/serverForm';
import ActionButton from '../common/ActionButton';
import DiscardGuard from '../common/DiscardGuard';
import ErrorNotice from '../common/ErrorNotice';
import ScrollBody from '../layout/ScrollBody';
import ConnectionTestResult from './ConnectionTestResult';
import DeleteServerDialog from './DeleteServerDialog';
import ServerFields from './ServerFields';

export default function ServerForm({
  saved,
  focusedField,
  onSaved,
  onDeleted,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { form, connectionTest, save, submitTest, submitSave } =
    useServerForm(saved);
  const [isDeleting, setIsDeleting] = useState(false);
  const scrollRef = useRef(null);
  const hasTestResult = connectionTest.isSuccess || connectionTest.isError;

  useEffect(() => {
    if (focusedField) {
      form.setFocus(focusedField);
    }
  }, [form, focusedField]);

  // Runs after the render in which DiscardGuard has released the screen.
  useEffect(() => {
    if (save.isSuccess) {
      onSaved();
    }
  }, [save.isSuccess, onSaved]);

  return (
    <ScrollBody
      ref={scrollRef}
      onContentSizeChange={() =>
        hasTestResult && scrollRef.current.scrollToEnd()
      }
    >
      <ServerFields form={form} saved={saved} />
      {hasTestResult && (
        <ConnectionTestResult
          cars={connectionTest.data?.cars}
          error={connectionTest.error}
          host={getFormUrl(connectionTest.variables).host}
        />
      )}
      <ErrorNotice error={save.error} />
      <ActionButton
        mode="contained-tonal"
        label={t('servers.test')}
        loading={connectionTest.isPending}
        onPress={submitTest}
      />
      <ActionButton
        label={t('common.save')}
        loading={save.isPending}
        disabled={save.isPending}
        onPress={submitSave}
      />
      {saved.server && (
        <ActionButton
          mode="text"
          textColor={colors.error}
          label={t('servers.deleteServer')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteServerDialog
          server={saved.server}
          onDismiss={() => setIsDeleting(false)}
          onDeleted={onDeleted}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={
          form.formState.isDirty && !save.isSuccess && !isDeleting
        }
      />
    </ScrollBody>
  );
}
