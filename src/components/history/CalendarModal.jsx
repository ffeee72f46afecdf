import { useTranslation } from 'react-i18next';
import {
  DatePickerModal,
  de,
  en,
  es,
  fr,
  registerTranslation,
  zh,
} from 'react-native-paper-dates';
import useRuntime from '../../hooks/useRuntime';
import { selectLanguageTag } from '../../i18n/languages';

const TRANSLATIONS = { de, en, es, fr, zh };
const FIRST_YEAR = 2012;
const SUNDAY_FIRST_REGION_PATTERN = /-(BR|CA|HK|IL|IN|JP|KR|MX|TW|US|ZA)\b/;

/** react-native-paper-dates' modal for past dates, in the app's language. */
export default function CalendarModal(datePickerProps) {
  const { t, i18n } = useTranslation();
  const locale = selectLanguageTag(useRuntime().device.locale.languageTags);
  registerTranslation(locale, TRANSLATIONS[i18n.language]);
  const today = new Date();
  return (
    <DatePickerModal
      visible
      locale={locale}
      saveLabel={t('history.dates.apply')}
      startYear={FIRST_YEAR}
      endYear={today.getFullYear()}
      validRange={{ endDate: today }}
      startWeekOnMonday={!SUNDAY_FIRST_REGION_PATTERN.test(locale)}
      presentationStyle="pageSheet"
      {...datePickerProps}
    />
  );
}
