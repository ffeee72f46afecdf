import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useNewCapacity from '../../hooks/useNewCapacity';
import { capacitySchema } from '../../services/statistics/capacityForm';
import FormDialog from '../common/FormDialog';
import FormField from '../common/FormField';

export default function CapacityDialog({ onClose }) {
  const { t } = useTranslation();
  const [newCapacityKwh, setNewCapacityKwh] = useNewCapacity();
  const form = useForm({
    defaultValues: { capacityKwh: String(newCapacityKwh ?? '') },
    resolver: yupResolver(capacitySchema),
  });

  function submitValues({ capacityKwh }) {
    setNewCapacityKwh(capacityKwh);
    onClose();
  }

  return (
    <FormDialog
      title={t('statistics.battery.dialog.title')}
      message={t('statistics.battery.dialog.message')}
      form={form}
      onSubmit={submitValues}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="capacityKwh"
        label={t('statistics.battery.dialog.label')}
        hint={t('statistics.battery.dialog.hint')}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={form.handleSubmit(submitValues)}
      />
    </FormDialog>
  );
}
