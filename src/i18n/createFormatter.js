import memoize from '../utils/memoize';
import createDateFormatter from './dateFormatter';
import buildQuantities from './quantities';

export const UNKNOWN_VALUE = '—';
export const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '−';

const joinValueAndUnit = ({ value, unit }) => value + NO_BREAK_SPACE + unit;

// Hermes on iOS has no NumberFormat.formatToParts, so callers parse this sample.
function formatZeroAmount(languageTag, currencyCode) {
  const format = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
    numberingSystem: 'latn',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return format.format(0);
}

function getLocaleCurrencySymbol({ languageTags, currencyCode }) {
  return formatZeroAmount(languageTags[0], currencyCode).replace(/[0\s]/g, '');
}

/** The symbol's side depends on the region: "5 €" in es-ES, "$5" in es-MX. */
function selectMoneyKey({ languageTags }, currencySymbol) {
  const isSymbolFirst = formatZeroAmount(languageTags[0], 'USD').endsWith('0');
  if (!isSymbolFirst) {
    return 'units.moneyWithSuffix';
  }
  return /[a-z]\.?$/i.test(currencySymbol)
    ? 'units.moneyWithCode'
    : 'units.moneyWithSymbol';
}

/**
 * The only place where SI values become display text. `kind` is a key of
 * buildQuantities, or 'duration' for minutes. An unknown value formats as "—".
 */
export default function createFormatter({ settings, locale, i18n }) {
  const quantities = buildQuantities(settings);
  const currencySymbol = settings.currency ?? getLocaleCurrencySymbol(locale);
  const moneyKey = selectMoneyKey(locale, currencySymbol);
  const translateUnit = memoize(unit => i18n.t(`units.${unit}`));
  const getNumberFormat = memoize(
    digits =>
      new Intl.NumberFormat(locale.languageTags[0], {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

  /** The sign is dropped when the value rounds to zero. */
  function getSign(value, fractionDigits) {
    return value <= -0.5 / 10 ** fractionDigits ? MINUS_SIGN : '';
  }

  function formatNumber(value, fractionDigits = 0) {
    return (
      getSign(value, fractionDigits) +
      getNumberFormat(fractionDigits).format(Math.abs(value))
    );
  }

  function formatMoney(amount, fractionDigits) {
    const value = formatNumber(Math.abs(amount), fractionDigits);
    return (
      getSign(amount, fractionDigits) +
      i18n.t(moneyKey, { symbol: currencySymbol, value })
    );
  }

  /** Returns one or two `{ value, unit }` parts, the larger unit first. */
  function splitDuration(durationMin) {
    const totalMinutes = Math.round(durationMin);
    const totalHours = Math.floor(totalMinutes / 60);
    const parts =
      totalHours >= 48
        ? { days: Math.floor(totalHours / 24), hours: totalHours % 24 }
        : { hours: totalHours, minutes: totalMinutes % 60 };
    const entries = Object.entries(parts).filter(([, count]) => count > 0);
    return (entries.length > 0 ? entries : [['minutes', 0]]).map(
      ([unit, count]) => ({
        value: formatNumber(count),
        unit: translateUnit(unit),
      }),
    );
  }

  function formatDuration(durationMin) {
    return splitDuration(durationMin).map(joinValueAndUnit).join(' ');
  }

  function getUnit(kind) {
    const { unit } = quantities[kind];
    if (unit === 'currency') {
      return currencySymbol;
    }
    return unit ? translateUnit(unit) : '';
  }

  /** Returns `{ value, unit }` for layouts that style the two differently. */
  function splitQuantity(kind, siValue) {
    if (!Number.isFinite(siValue)) {
      return { value: UNKNOWN_VALUE, unit: '' };
    }
    if (kind === 'duration') {
      return { value: formatDuration(siValue), unit: '' };
    }
    const { unit, fractionDigits, convert } = quantities[kind];
    return unit === 'currency'
      ? { value: formatMoney(convert(siValue), fractionDigits), unit: '' }
      : {
          value: formatNumber(convert(siValue), fractionDigits),
          unit: getUnit(kind),
        };
  }

  function formatQuantity(kind, siValue) {
    const { value, unit } = splitQuantity(kind, siValue);
    if (unit === '') {
      return value;
    }
    return quantities[kind].unit === 'percent'
      ? i18n.t('units.percentage', { value })
      : joinValueAndUnit({ value, unit });
  }

  return {
    ...createDateFormatter({ locale, i18n }),
    convertQuantity: (kind, siValue) => quantities[kind].convert(siValue),
    formatNumber,
    formatQuantity,
    getUnit,
    splitDuration,
    splitQuantity,
  };
}
