import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormPresence from '../../hooks/useFormPresence';
import DiscardDialog from './DiscardDialog';
import DiscardGuard from './DiscardGuard';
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
  const { isDirty } = form.formState;
  useFormPresence();
  return (
    <>
      {isConfirmingDiscard ? (
        <DiscardDialog
          onConfirm={onClose}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      ) : (
        <PromptDialog
          confirmLabel={t('common.save')}
          onConfirm={form.handleSubmit(onSubmit)}
          onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
          {...dialogProps}
        />
      )}
      {/* A link closes the screen below the dialog. */}
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </>
  );
}
