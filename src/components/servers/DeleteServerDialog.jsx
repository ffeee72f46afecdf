import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import useRuntime from '../../hooks/useRuntime';
import { deleteServer } from '../../services/servers/serverRegistry';
import ErrorNotice from '../common/ErrorNotice';
import PromptDialog from '../common/PromptDialog';

export default function DeleteServerDialog({ server, onDismiss, onDeleted }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const deletion = useMutation({
    mutationFn: () => deleteServer(runtime, server.id),
  });
  return (
    <PromptDialog
      title={t('servers.deleteTitle', { name: server.name })}
      message={t('servers.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() =>
        deletion.mutate(undefined, { onSuccess: () => onDeleted() })
      }
      onDismiss={onDismiss}
    >
      <ErrorNotice error={deletion.error} />
    </PromptDialog>
  );
}
