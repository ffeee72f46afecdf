import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DiscardDialog from './DiscardDialog';
import PromptDialog from './PromptDialog';

/** A PromptDialog over the react-hook-form `form` that asks before discarding typed text. */
export default function FormDialog({
  form,
  onSubmit,
  onClose,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard) {
    return (
      <DiscardDialog
        onConfirm={onClose}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <PromptDialog
      confirmLabel={t('common.save')}
      onConfirm={form.handleSubmit(onSubmit)}
      onDismiss={
        form.formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose
      }
      {...dialogProps}
    />
  );
}
