import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { object, string } from 'yup';
import useFormatter from '../../hooks/useFormatter';
import {
  selectSettings,
  updateSettings,
} from '../../store/slices/settingsSlice';
import FormField from '../common/FormField';

const EXAMPLE_AMOUNT = 12.5;

const currencySchema = object({
  currency: string().trim().max(3, 'settings.currency.tooLong'),
});

/** Saves each valid value as it is typed. An empty field follows the device's region. */
export default function CurrencyField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { currency } = useSelector(selectSettings);
  const { control, watch } = useForm({
    mode: 'onChange',
    values: { currency: currency ?? '' },
    resolver: yupResolver(currencySchema),
  });

  useEffect(() => {
    const subscription = watch((values, { type }) => {
      if (type === 'change' && currencySchema.isValidSync(values)) {
        dispatch(updateSettings({ currency: values.currency.trim() || null }));
      }
    });
    return subscription.unsubscribe;
  }, [dispatch, watch]);

  return (
    <FormField
      control={control}
      name="currency"
      label={t('settings.currency.label')}
      hint={t('settings.currency.hint', {
        example: formatter.formatQuantity('money', EXAMPLE_AMOUNT),
      })}
      returnKeyType="done"
    />
  );
}
