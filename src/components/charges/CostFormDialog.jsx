import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import useSession from '../../hooks/useSession';
import ErrorNotice from '../common/ErrorNotice';
import FormDialog from '../common/FormDialog';
import FormField from '../common/FormField';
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
  const form = useForm({
    defaultValues: { [field.name]: initialText },
    resolver: yupResolver(schema),
  });
  const submission = useMutation({ mutationFn: text => onSubmit(text) });
  const submitValues = values => submission.mutate(values[field.name]);
  const canSubmit = !isOffline && !submission.isPending;

  return (
    <FormDialog
      title={title}
      message={message}
      isBusy={submission.isPending}
      isConfirmDisabled={isOffline}
      form={form}
      onSubmit={submitValues}
      onClose={onClose}
    >
      <FormField
        {...field}
        control={form.control}
        autoFocus
        onSubmitEditing={
          canSubmit ? form.handleSubmit(submitValues) : undefined
        }
      />
      {children}
      <ErrorNotice error={submission.error} host={server.host} />
      {isOffline && (
        <Typography variant="caption" color="warning">
          {t('details.cost.offline')}
        </Typography>
      )}
    </FormDialog>
  );
}
