import {
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';

export default {
  languageTags: getLocales().map(locale => locale.languageTag),
  currencyCode: getCurrencies()[0] ?? 'USD',
  uses24HourClock: uses24HourClock(),
};
