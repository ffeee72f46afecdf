// Browsers expose no currency for a region.
const CURRENCY_CODES = { CH: 'CHF', CN: 'CNY', GB: 'GBP', US: 'USD' };

const { region } = new Intl.Locale(navigator.language).maximize();
const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions();

export default {
  languageTags: navigator.languages,
  currencyCode: CURRENCY_CODES[region] ?? 'EUR',
  uses24HourClock: !hour12,
};
