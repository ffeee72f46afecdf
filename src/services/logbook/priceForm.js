import { boolean, object, string } from 'yup';
import parseDecimal from '../../utils/parseDecimal';
import { formatTimeOfDay, parseTimeOfDay } from '../../utils/timeOfDay';

const MAX_PRICE_PER_KWH = 99999;
const DEFAULT_OFF_PEAK_START = '23:00';
const DEFAULT_OFF_PEAK_END = '07:00';

// Messages are translation keys.
const priceField = string()
  .test(
    'format',
    'logbook.prices.validation.format',
    text => parseDecimal(text) !== null,
  )
  .test(
    'range',
    'logbook.prices.validation.range',
    text => parseDecimal(text) >= 0 && parseDecimal(text) <= MAX_PRICE_PER_KWH,
  );

const timeField = string().test(
  'format',
  'logbook.prices.validation.time',
  text => parseTimeOfDay(text) !== null,
);

const requireWithOffPeak = schema =>
  string().when('hasOffPeak', { is: true, then: () => schema });

export const priceSchema = object({
  price: priceField,
  hasOffPeak: boolean(),
  offPeakPrice: requireWithOffPeak(priceField),
  offPeakStart: requireWithOffPeak(timeField),
  offPeakEnd: requireWithOffPeak(
    timeField.test(
      'distinct',
      'logbook.prices.validation.emptyWindow',
      (text, { parent }) =>
        parseTimeOfDay(text) === null ||
        parseTimeOfDay(text) !== parseTimeOfDay(parent.offPeakStart),
    ),
  ),
});

/** `price` is undefined for an address that has none yet. */
export function buildPriceFormValues(price) {
  const offPeak = price?.offPeak;
  return {
    price: String(price?.pricePerKwh ?? ''),
    hasOffPeak: Boolean(offPeak),
    offPeakPrice: String(offPeak?.pricePerKwh ?? ''),
    offPeakStart: offPeak
      ? formatTimeOfDay(offPeak.startMinute)
      : DEFAULT_OFF_PEAK_START,
    offPeakEnd: offPeak
      ? formatTimeOfDay(offPeak.endMinute)
      : DEFAULT_OFF_PEAK_END,
  };
}

/** Converts `values` that passed priceSchema to a logbook price. */
export function buildPrice(address, values) {
  return {
    address,
    pricePerKwh: parseDecimal(values.price),
    offPeak: values.hasOffPeak
      ? {
          pricePerKwh: parseDecimal(values.offPeakPrice),
          startMinute: parseTimeOfDay(values.offPeakStart),
          endMinute: parseTimeOfDay(values.offPeakEnd),
        }
      : null,
  };
}
