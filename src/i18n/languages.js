/** A language is required on first use, which keeps the others out of the launch. */
export const TRANSLATION_LOADERS = {
  de: () => require('./locales/de').default,
  en: () => require('./locales/en').default,
  es: () => require('./locales/es').default,
  fr: () => require('./locales/fr').default,
  zh: () => require('./locales/zh').default,
};

const DEFAULT_LANGUAGE = 'en';
// Hermes has no Intl.Locale. A device's tags have the form language[-Script]-REGION.
const LANGUAGE_AND_SCRIPT_PATTERN = /^[a-z]+(-[A-Z][a-z]{3})?/;
const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|HK|MO|TW)\b/;

export const getLanguageCode = languageTag => languageTag.split('-')[0];

function isSupported(languageTag) {
  return (
    getLanguageCode(languageTag) in TRANSLATION_LOADERS &&
    !TRADITIONAL_CHINESE_PATTERN.test(languageTag)
  );
}

/**
 * Returns the tag for the app's text and dates: the first supported entry of
 * `languageTags`, else DEFAULT_LANGUAGE with the region of the first entry.
 */
export function selectLanguageTag(languageTags) {
  return (
    languageTags.find(isSupported) ??
    languageTags[0].replace(LANGUAGE_AND_SCRIPT_PATTERN, DEFAULT_LANGUAGE)
  );
}
