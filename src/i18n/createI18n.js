// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import {
  TRANSLATION_LOADERS,
  getLanguageCode,
  selectLanguageTag,
} from './languages';

/** Creates an i18next instance for the first supported entry of `languageTags`. */
export default function createI18n(languageTags) {
  const language = getLanguageCode(selectLanguageTag(languageTags));
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATION_LOADERS[language]() } },
    initAsync: false,
    // Stated, so that i18next does not test each key for natural language.
    keySeparator: '.',
    // Values are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  // The built-in `number` format follows `lng`, which has no region.
  i18n.services.formatter.addCached('number', () => {
    const numberFormat = new Intl.NumberFormat(languageTags[0]);
    return value => numberFormat.format(value);
  });
  return i18n;
}
