import { TRANSLATION_LOADERS } from '../../src/i18n/languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// i18next fills {{name}}. The glance's readers fill {name}.
const PLACEHOLDER_PATTERN = /\{+[^{}]*\}+/g;

/** Returns `[dottedKey, text]` for each string in `tree`. */
function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

const loadTexts = language =>
  Object.fromEntries(flattenEntries(TRANSLATION_LOADERS[language]()));

const findPlaceholders = text => (text.match(PLACEHOLDER_PATTERN) ?? []).sort();

const englishTexts = loadTexts('en');

/** Returns the English keys, with the plural forms that `language` has. */
function buildExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishTexts).flatMap(key =>
    pluralCategories.map(category =>
      key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
    ),
  );
  return [...new Set(keys)];
}

describe.each(Object.keys(TRANSLATION_LOADERS))('%s', language => {
  const texts = loadTexts(language);

  test('has the English keys, with its own plural forms', () => {
    expect(Object.keys(texts).sort()).toEqual(
      buildExpectedKeys(language).sort(),
    );
  });

  test('has the English placeholders in each text', () => {
    const keys = Object.keys(texts);
    const expectedPlaceholders = keys.map(key => [
      key,
      findPlaceholders(
        englishTexts[key] ??
          englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, '_other')],
      ),
    ]);
    expect(keys.map(key => [key, findPlaceholders(texts[key])])).toEqual(
      expectedPlaceholders,
    );
  });

  test('has no blank text', () => {
    expect(Object.keys(texts).filter(key => texts[key].trim() === '')).toEqual(
      [],
    );
  });

  test('keeps the notice that the trademark policy prescribes in English', () => {
    expect(texts['common.unofficialNotice']).toBe(
      englishTexts['common.unofficialNotice'],
    );
  });
});
