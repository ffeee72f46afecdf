import { useTranslation } from 'react-i18next';
import useSession from '../../hooks/useSession';
import ErrorNotice from '../common/ErrorNotice';
import ProgressMeter from '../common/ProgressMeter';
import PromptDialog from '../common/PromptDialog';

/** The progress of `fileExport` (see useFileExport). Its children say what a held-back file lacks. */
export default function ExportDialog({ title, fileExport, children }) {
  const { t } = useTranslation();
  const { server } = useSession();
  const { isOpen, isBusy, progress, result, error } = fileExport;
  if (!isOpen) {
    return null;
  }
  const needsConfirmation =
    result?.isComplete === false && result.rowCount !== 0;
  return (
    <PromptDialog
      title={title}
      message={isBusy && t('logbook.export.preparing')}
      confirmLabel={t('logbook.export.shareAnyway')}
      isBusy={isBusy}
      onConfirm={needsConfirmation ? fileExport.shareResult : undefined}
      onDismiss={fileExport.closeExport}
    >
      {isBusy ? (
        <ProgressMeter
          label={t('logbook.export.preparing')}
          fraction={progress}
        />
      ) : (
        children
      )}
      <ErrorNotice
        error={error}
        host={server.host}
        onRetry={fileExport.startExport}
      />
    </PromptDialog>
  );
}
