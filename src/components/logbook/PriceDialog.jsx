import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findPrice } from '../../analytics/costEstimates';
import useFormatter from '../../hooks/useFormatter';
import useLogbook from '../../hooks/useLogbook';
import useLogbookDispatch from '../../hooks/useLogbookDispatch';
import {
  buildPrice,
  buildPriceFormValues,
  priceSchema,
} from '../../services/logbook/priceForm';
import { removePrice, savePrice } from '../../store/slices/logbookSlice';
import ActionButton from '../common/ActionButton';
import FormDialog from '../common/FormDialog';
import FormField from '../common/FormField';
import SwitchRow from '../settings/SwitchRow';
import Columns from '../layout/Columns';

export default function PriceDialog({ address, onClose }) {
  const { t } = useTranslation();
  const currency = useFormatter().getUnit('money');
  const dispatchForCar = useLogbookDispatch();
  const savedPrice = findPrice(useLogbook().prices, address);
  const form = useForm({
    defaultValues: buildPriceFormValues(savedPrice),
    resolver: yupResolver(priceSchema),
  });
  const { control } = form;
  const { field: offPeakField } = useController({
    control,
    name: 'hasOffPeak',
  });

  function submitPrice(values) {
    dispatchForCar(savePrice, { price: buildPrice(address, values) });
    onClose();
  }

  function deletePrice() {
    dispatchForCar(removePrice, { address });
    onClose();
  }

  const getFieldProps = name => ({
    control,
    name,
    label: t(`logbook.prices.fields.${name}`, { currency }),
    onSubmitEditing: form.handleSubmit(submitPrice),
  });

  return (
    <FormDialog
      title={t('logbook.prices.dialogTitle', { place: address })}
      form={form}
      onSubmit={submitPrice}
      onClose={onClose}
    >
      <FormField {...getFieldProps('price')} inputMode="decimal" autoFocus />
      <SwitchRow
        label={t('logbook.prices.fields.hasOffPeak')}
        value={offPeakField.value}
        onChange={offPeakField.onChange}
      />
      {offPeakField.value && (
        <>
          <FormField {...getFieldProps('offPeakPrice')} inputMode="decimal" />
          <Columns minWidth={100}>
            <FormField
              {...getFieldProps('offPeakStart')}

              keyboardType="numbers-and-punctuation"
            />
            <FormField
              {...getFieldProps('offPeakEnd')}

              keyboardType="numbers-and-punctuation"
            />
          </Columns>
        </>
      )}
      {savedPrice && (
        <ActionButton
          mode="contained-tonal"
          label={t('logbook.prices.remove')}
          onPress={deletePrice}
        />
      )}
    </FormDialog>
  );
}
