import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useNewCapacity from '../../hooks/useNewCapacity';
import { capacitySchema } from '../../services/statistics/capacityForm';
import DiscardDialog from '../common/DiscardDialog';
import FormField from '../common/FormField';
import PromptDialog from '../common/PromptDialog';

export default function CapacityDialog({ onClose }) {
  const { t } = useTranslation();
  const [newCapacityKwh, setNewCapacityKwh] = useNewCapacity();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { capacityKwh: String(newCapacityKwh ?? '') },
    resolver: yupResolver(capacitySchema),
  });
  const submitForm = handleSubmit(({ capacityKwh }) => {
    setNewCapacityKwh(capacityKwh);
    onClose();
  });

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
      title={t('statistics.battery.dialog.title')}
      message={t('statistics.battery.dialog.message')}
      confirmLabel={t('common.save')}
      onConfirm={submitForm}
      onDismiss={
        formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose
      }
    >
      <FormField
        control={control}
        name="capacityKwh"
        label={t('statistics.battery.dialog.label')}
        hint={t('statistics.battery.dialog.hint')}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </PromptDialog>
  );
}
