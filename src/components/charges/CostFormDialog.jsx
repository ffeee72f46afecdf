import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import useSession from '../../hooks/useSession';
import DiscardDialog from '../common/DiscardDialog';
import ErrorNotice from '../common/ErrorNotice';
import FormField from '../common/FormField';
import PromptDialog from '../common/PromptDialog';
import Typography from '../common/Typography';

/**
 * A one-field form that needs the server. `field` holds FormField's props, and
 * `onSubmit(text)` returns a promise whose rejection is shown with the text kept.
 */
export default function CostFormDialog({
  title,
  message,
  field,
  schema,
  initialText = '',
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { server } = useSession();
  const { isOffline } = useConnection();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { [field.name]: initialText },
    resolver: yupResolver(schema),
  });
  const submission = useMutation({ mutationFn: text => onSubmit(text) });
  const submitForm = handleSubmit(values =>
    submission.mutate(values[field.name]),
  );
  const canSubmit = !isOffline && !submission.isPending;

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
      title={title}
      message={message}
      confirmLabel={t('common.save')}
      isBusy={submission.isPending}
      isConfirmDisabled={isOffline}
      onConfirm={submitForm}
      onDismiss={
        formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose
      }
    >
      <FormField
        {...field}
        control={control}
        autoFocus
        onSubmitEditing={canSubmit ? submitForm : undefined}
      />
      {children}
      <ErrorNotice error={submission.error} host={server.host} />
      {isOffline && (
        <Typography variant="caption" color="warning">
          {t('details.cost.offline')}
        </Typography>
      )}
    </PromptDialog>
  );
}
