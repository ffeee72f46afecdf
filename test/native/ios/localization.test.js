import findCaptures from '../findCaptures';
import { readJson, readText } from './support/iosFiles';
import { getTarget, targets } from './support/xcodeProject';

const LANGUAGES = ['en', 'de', 'fr', 'es', 'zh-Hans'];
const SHARED_CATALOG = 'Shared/Common/Localizable.xcstrings';
const INFO_CATALOG = 'Joulebook/InfoPlist.xcstrings';
const SHORTCUTS_CATALOG = 'Joulebook/Intents/AppShortcuts.xcstrings';
const LOCALIZED_LITERAL_PATTERN =
  /(?:\b(?:Text|Label|IntentDialog)\(|localized: |shortTitle: |LocalizedStringResource = )"([^"]+)"/g;
const INTERPOLATION_PATTERN = /\\\([^)]+\)/g;

const countPlaceholders = text => text.match(/%(\d\$)?@/g)?.length ?? 0;

it.each(targets)(
  'bundles the shared strings of five languages in $name',
  target => {
    expect(target.info.CFBundleLocalizations).toEqual(LANGUAGES);
    expect(target.resources).toContain(SHARED_CATALOG);
  },
);

it('has a catalog key for exactly the strings that the sources localize', () => {
  const source = targets
    .flatMap(target => target.sources)
    .map(readText)
    .join('\n');
  const usedKeys = findCaptures(source, LOCALIZED_LITERAL_PATTERN).map(
    literal => literal.replace(INTERPOLATION_PATTERN, '%@'),
  );
  expect(new Set(Object.keys(readJson(SHARED_CATALOG).strings))).toEqual(
    new Set(usedKeys),
  );
});

it('has a catalog key for every permission text', () => {
  const usageKeys = Object.keys(getTarget('Joulebook').info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.keys(readJson(INFO_CATALOG).strings)).toEqual(
    expect.arrayContaining(usageKeys),
  );
});

describe.each(LANGUAGES)('the %s localization', language => {
  it.each([SHARED_CATALOG, INFO_CATALOG])(
    'has every string of %s, with its placeholders',
    catalogPath => {
      for (const [key, entry] of Object.entries(
        readJson(catalogPath).strings,
      )) {
        const { value } = entry.localizations[language].stringUnit;
        expect([key, countPlaceholders(value)]).toEqual([
          key,
          countPlaceholders(key),
        ]);
      }
    },
  );

  it("has shortcut phrases that contain the app's name, as Siri requires", () => {
    const [entry] = Object.values(readJson(SHORTCUTS_CATALOG).strings);
    const phrases = entry.localizations[language].stringSet.values;
    expect(phrases).not.toHaveLength(0);
    for (const phrase of phrases) {
      expect(phrase).toMatch(/\$\{applicationName\}/);
    }
  });
});
