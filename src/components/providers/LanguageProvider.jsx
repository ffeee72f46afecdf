import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import createI18n from '../../i18n/createI18n';

export default function LanguageProvider({ locale, children }) {
  const i18n = useMemo(() => createI18n(locale.languageTags), [locale]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
