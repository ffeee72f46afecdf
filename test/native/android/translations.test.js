import findCaptures from '../findCaptures';
import { MODULES, readResource, readText } from './androidProject';

const LOCALE_QUALIFIERS = ['de', 'es', 'fr', 'zh-rCN'];

const readTranslatableStrings = (moduleName, directory) =>
  readResource(moduleName, `${directory}/strings.xml`).filter(
    ({ attributes }) => attributes.name && attributes.translatable !== 'false',
  );

function getPlaceholdersByName(moduleName, directory) {
  return Object.fromEntries(
    readTranslatableStrings(moduleName, directory).map(
      ({ attributes, text = '' }) => [
        attributes.name,
        findCaptures(text, /(%\d\$\w)/g).sort(),
      ],
    ),
  );
}

describe.each(MODULES)('strings of :%s', moduleName => {
  test.each(LOCALE_QUALIFIERS)(
    '%s has the names and placeholders of English',
    qualifier => {
      expect(getPlaceholdersByName(moduleName, `values-${qualifier}`)).toEqual(
        getPlaceholdersByName(moduleName, 'values'),
      );
    },
  );

  test('no string has an unescaped apostrophe, which aapt2 rejects', () => {
    const directories = [
      'values',
      ...LOCALE_QUALIFIERS.map(qualifier => `values-${qualifier}`),
    ];
    const invalidElements = directories
      .flatMap(directory =>
        readResource(moduleName, `${directory}/strings.xml`),
      )
      .filter(({ text = '' }) => /(?<!\\)'/.test(text));

    expect(invalidElements).toEqual([]);
  });
});

test.each(LOCALE_QUALIFIERS)('%s declares its own language_tag', qualifier => {
  const languageTag = readTranslatableStrings(
    'shared',
    `values-${qualifier}`,
  ).find(({ attributes }) => attributes.name === 'language_tag');

  expect(languageTag.text).toBe(qualifier.replace('-r', '-'));
});

test('the build packages exactly the translated languages', () => {
  const [localeFilters] = findCaptures(
    readText('android/application.gradle'),
    /localeFilters\.addAll\((.+)\)/g,
  );

  expect(JSON.parse(localeFilters)).toEqual(['en', ...LOCALE_QUALIFIERS]);
});
