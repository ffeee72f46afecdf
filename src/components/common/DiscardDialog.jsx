import { useTranslation } from 'react-i18next';
import PromptDialog from './PromptDialog';

export default function DiscardDialog({ onConfirm, onDismiss }) {
  const { t } = useTranslation();
  return (
    <PromptDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      isDestructive
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
