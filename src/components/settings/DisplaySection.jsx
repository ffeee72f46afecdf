import { useTranslation } from 'react-i18next';
import ChoiceRow from './ChoiceRow';
import CurrencyField from './CurrencyField';
import SettingsSection from './SettingsSection';

export default function DisplaySection() {
  const { t } = useTranslation();
  return (
    <SettingsSection icon="tune-variant" title={t('settings.display')}>
      <ChoiceRow
        name="theme"
        values={['system', 'light', 'dark']}
        labelPrefix="settings.themes"
      />
      <ChoiceRow
        name="distanceUnit"
        values={['km', 'mi']}
        labelPrefix="units"
      />
      <ChoiceRow name="tempUnit" values={['C', 'F']} labelPrefix="units" />
      <ChoiceRow
        name="pressureUnit"
        values={['bar', 'psi']}
        labelPrefix="units"
      />
      <CurrencyField />
    </SettingsSection>
  );
}
