import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FormatterContext } from '../../hooks/useFormatter';
import useRuntime from '../../hooks/useRuntime';
import createFormatter from '../../i18n/createFormatter';
import { selectSettings } from '../../store/slices/settingsSlice';
import ThemeProvider from './ThemeProvider';

/** Applies the owner's units, currency and theme to everything below. */
export default function SettingsProvider({ children }) {
  const { i18n } = useTranslation();
  const { locale } = useRuntime().device;
  const { distanceUnit, tempUnit, pressureUnit, currency, theme } =
    useSelector(selectSettings);
  const formatter = useMemo(
    () =>
      createFormatter({
        settings: { distanceUnit, tempUnit, pressureUnit, currency },
        locale,
        i18n,
      }),
    [distanceUnit, tempUnit, pressureUnit, currency, locale, i18n],
  );
  return (
    <FormatterContext value={formatter}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </FormatterContext>
  );
}
