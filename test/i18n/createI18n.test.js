import createI18n from '../../src/i18n/createI18n';

test.each([
  [['de-AT', 'en-GB'], 'de'],
  [['nl-BE', 'fr-BE', 'en-GB'], 'fr'],
  [['es-419'], 'es'],
  [['ja-JP'], 'en'],
  [['zh-CN'], 'zh'],
  [['zh-Hans-HK'], 'zh'],
  [['zh-Hant-US', 'es-US'], 'es'],
  [['zh-TW', 'de-DE'], 'de'],
  [['zh-HK'], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(createI18n(languageTags).language).toBe(expectedLanguage);
});

test.each([
  ['de-DE', '12.345 Fahrten'],
  ['es-MX', '12,345 trayectos'],
  ['nl-NL', '12.345 drives'],
])(
  'a count on a %s device is grouped as in "%s"',
  (languageTag, expectedText) => {
    const { t } = createI18n([languageTag]);
    expect(t('common.driveCount', { count: 12345 })).toBe(expectedText);
  },
);

test.each([
  [0, '0 trajet'],
  [2, '2 trajets'],
  [1000000, '1\u202f000\u202f000 trajets'],
])('a French count of %d has its plural form', (count, expectedText) => {
  const { t } = createI18n(['fr-FR']);
  expect(t('common.driveCount', { count })).toBe(expectedText);
});

test('only the selected language is evaluated', () => {
  jest.isolateModules(() => {
    const evaluateFrench = jest.fn();
    jest.doMock('../../src/i18n/locales/fr', evaluateFrench);
    require('../../src/i18n/createI18n').default(['de-DE', 'fr-FR']);
    jest.dontMock('../../src/i18n/locales/fr');
    expect(evaluateFrench).not.toHaveBeenCalled();
  });
});
