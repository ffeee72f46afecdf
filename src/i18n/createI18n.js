// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './locales/en';

const TRANSLATIONS = { en };
const DEFAULT_LANGUAGE = 'en';

function selectLanguage(languageTags) {
  const languages = languageTags.map(tag => tag.split('-')[0]);
  return (
    languages.find(language => language in TRANSLATIONS) ?? DEFAULT_LANGUAGE
  );
}

/** Creates an i18next instance for the first supported entry of `languageTags`. */
export default function createI18n(languageTags) {
  const language = selectLanguage(languageTags);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Values are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
