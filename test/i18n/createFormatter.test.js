import createFormatter from '../../src/i18n/createFormatter';
import createI18n from '../../src/i18n/createI18n';

const METRIC = {
  distanceUnit: 'km',
  tempUnit: 'C',
  pressureUnit: 'bar',
  currency: '€',
};
const IMPERIAL = {
  distanceUnit: 'mi',
  tempUnit: 'F',
  pressureUnit: 'psi',
  currency: '$',
};

function buildFormatter(settings, localeFields) {
  const locale = {
    languageTags: ['en-US'],
    currencyCode: 'USD',
    uses24HourClock: true,
    ...localeFields,
  };
  return createFormatter({
    settings,
    locale,
    i18n: createI18n(locale.languageTags),
  });
}

test.each([
  ['distance', 12, '12.0\u00a0km', '7.5\u00a0mi'],
  ['longDistance', 100, '100\u00a0km', '62\u00a0mi'],
  ['speed', 96.56, '97\u00a0km/h', '60\u00a0mph'],
  ['efficiency', 150, '150\u00a0Wh/km', '241\u00a0Wh/mi'],
  ['elevation', 1000, '1,000\u00a0m', '3,281\u00a0ft'],
  ['temperature', 20, '20\u00a0°C', '68\u00a0°F'],
  ['temperature', -0.2, '0\u00a0°C', '32\u00a0°F'],
  ['pressure', 2.9, '2.9\u00a0bar', '42\u00a0psi'],
  ['energy', -1.84, '−1.8\u00a0kWh', '−1.8\u00a0kWh'],
  ['percent', 61, '61%', '61%'],
  ['money', 0.3, '€0.30', '$0.30'],
  ['money', -2, '−€2.00', '−$2.00'],
  ['money', null, '—', '—'],
  ['efficiency', NaN, '—', '—'],
])('%s %d is %s or %s', (kind, siValue, metricText, imperialText) => {
  expect(buildFormatter(METRIC).formatQuantity(kind, siValue)).toBe(metricText);
  expect(buildFormatter(IMPERIAL).formatQuantity(kind, siValue)).toBe(
    imperialText,
  );
});

test.each([
  [0, '0\u00a0min'],
  [59.6, '1\u00a0h'],
  [90, '1\u00a0h 30\u00a0min'],
  [3018, '2\u00a0d 2\u00a0h'],
])('a duration of %d minutes is %s', (durationMin, expectedText) => {
  expect(buildFormatter(METRIC).formatQuantity('duration', durationMin)).toBe(
    expectedText,
  );
});

test('a currency code is separated from the amount', () => {
  expect(
    buildFormatter({ ...METRIC, currency: 'CHF' }).formatQuantity('money', 12),
  ).toBe('CHF 12.00');
});

test("the currency defaults to the device's region", () => {
  const formatter = buildFormatter(
    { ...METRIC, currency: null },
    { languageTags: ['en-GB'], currencyCode: 'GBP' },
  );
  expect(formatter.formatQuantity('money', 12)).toBe('£12.00');
});

test('a date range names its last included day', () => {
  const range = {
    from: new Date(2026, 0, 1).getTime(),
    to: new Date(2026, 1, 1).getTime(),
  };
  expect(buildFormatter(METRIC).formatDateRange(range)).toBe(
    'Jan 1, 2026 – Jan 31, 2026',
  );
});

test.each([
  ['de-DE', 'EUR', '12.345,50\u00a0€'],
  ['fr-FR', 'EUR', '12\u202f345,50\u00a0€'],
  ['es-ES', 'EUR', '12.345,50\u00a0€'],
  ['es-MX', 'MXN', '$12,345.50'],
  ['zh-Hans-CN', 'CNY', '¥12,345.50'],
  ['sv-SE', 'SEK', '12\u00a0345,50\u00a0kr'],
])(
  'money on a %s device in %s is %s',
  (languageTag, currencyCode, expectedText) => {
    const formatter = buildFormatter(
      { ...METRIC, currency: null },
      { languageTags: [languageTag], currencyCode },
    );
    expect(formatter.formatQuantity('money', 12345.5)).toBe(expectedText);
  },
);

test.each([
  [['de-DE'], '5. Okt. 2026'],
  [['zh-Hans-CN'], '2026年10月5日'],
  [['nl-NL'], '5 Oct 2026'],
  [['ja-JP', 'fr-FR'], '5 oct. 2026'],
  [['zh-Hant-HK'], '5 Oct 2026'],
])(
  'a date with the device languages %j is %s',
  (languageTags, expectedText) => {
    const formatter = buildFormatter(METRIC, { languageTags });
    expect(formatter.formatDate('date', new Date(2026, 9, 5))).toBe(
      expectedText,
    );
  },
);

test.each([
  ['de-DE', 'vor 5 Minuten'],
  ['fr-FR', 'il y a 5 minutes'],
  ['es-ES', 'hace 5 minutos'],
  ['zh-CN', '5 分钟前'],
])('an age on a %s device is "%s"', (languageTag, expectedText) => {
  const formatter = buildFormatter(METRIC, { languageTags: [languageTag] });
  expect(formatter.formatAge(0, 5 * 60000)).toBe(expectedText);
});
