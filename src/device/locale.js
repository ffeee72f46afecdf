import {
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';
import memoize from '../utils/memoize';

const internLocale = memoize(locale => locale, JSON.stringify);

/** Returns the current locale, as the same object while its values are unchanged. */
export default function getLocale() {
  return internLocale({
    languageTags: getLocales().map(locale => locale.languageTag),
    currencyCode: getCurrencies()[0] ?? 'USD',
    uses24HourClock: uses24HourClock(),
  });
}
