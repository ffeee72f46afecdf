import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import {
  customTripSchema,
  detectedTripSchema,
} from '../../services/logbook/textForms';
import FormDialog from '../common/FormDialog';
import FormField from '../common/FormField';

export default function TripNameDialog({ trip, name, onSave, onClose }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const form = useForm({
    defaultValues: { name: name ?? '' },
    resolver: yupResolver(
      trip.isCustom ? customTripSchema : detectedTripSchema,
    ),
  });
  const submitName = values => onSave(values.name);
  return (
    <FormDialog
      title={t('logbook.trips.nameTitle')}
      message={formatDateRange(trip.range)}
      form={form}
      onSubmit={submitName}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('logbook.trips.nameLabel')}
        autoCapitalize="sentences"
        autoFocus
        onSubmitEditing={form.handleSubmit(submitName)}
      />
    </FormDialog>
  );
}
