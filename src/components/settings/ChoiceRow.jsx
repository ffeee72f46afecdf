import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectSettings,
  updateSettings,
} from '../../store/slices/settingsSlice';
import PillGroup from '../common/PillGroup';
import SettingRow from './SettingRow';

/** Sets the setting `name` to one of `values`, whose labels are under `labelPrefix`. */
export default function ChoiceRow({ name, values, labelPrefix }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedValue = useSelector(state => selectSettings(state)[name]);
  const label = t(`settings.choices.${name}`);
  return (
    <SettingRow label={label}>
      <PillGroup
        label={label}
        options={values.map(value => ({
          value,
          label: t(`${labelPrefix}.${value}`),
        }))}
        value={selectedValue}
        onChange={value => dispatch(updateSettings({ [name]: value }))}
      />
    </SettingRow>
  );
}
