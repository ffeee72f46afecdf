import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { getDayKey } from '../utils/calendar';
import memoize from '../utils/memoize';
import { selectLanguageTag } from './languages';

dayjs.extend(relativeTime);

function buildDateStyles(uses24HourClock) {
  const time = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const dayMonth = { day: 'numeric', month: 'short' };
  const date = { ...dayMonth, year: 'numeric' };
  return {
    time,
    dayMonth,
    date,
    dateTime: { ...date, ...time },
    weekday: { weekday: 'short' },
    weekdayDayMonth: { weekday: 'short', ...dayMonth },
    weekdayDate: { weekday: 'short', ...date },
    month: { month: 'short' },
    monthYear: { month: 'long', year: 'numeric' },
    shortMonthYear: { month: 'short', year: 'numeric' },
    year: { year: 'numeric' },
  };
}

/** The date half of createFormatter. All output is in the device's time zone. */
export default function createDateFormatter({ locale, i18n }) {
  const languageTag = selectLanguageTag(locale.languageTags);
  const styles = buildDateStyles(locale.uses24HourClock);
  // A DateTimeFormat keeps the zone it was created in, so the offset is in the key.
  const getDateFormat = memoize(
    style => new Intl.DateTimeFormat(languageTag, styles[style]),
    style => `${style}/${new Date().getTimezoneOffset()}`,
  );

  const formatDate = (style, timestamp) =>
    getDateFormat(style).format(timestamp);

  return {
    formatDate,

    /** "Today", "Yesterday", or the date, with its year unless it is this year. */
    formatDayLabel(timestamp) {
      const now = new Date();
      const dayKey = getDayKey(timestamp);
      if (dayKey === getDayKey(now)) {
        return i18n.t('common.today');
      }
      if (dayKey === getDayKey(new Date(now).setDate(now.getDate() - 1))) {
        return i18n.t('common.yesterday');
      }
      const isThisYear =
        new Date(timestamp).getFullYear() === now.getFullYear();
      return formatDate(
        isThisYear ? 'weekdayDayMonth' : 'weekdayDate',
        timestamp,
      );
    },

    /** Formats a half-open range. An absent bound is open. */
    formatDateRange({ from, to }) {
      const first = from && formatDate('date', from);
      const last = to && formatDate('date', to - 1);
      if (first && last) {
        return first === last
          ? first
          : i18n.t('common.dateRange.between', { first, last });
      }
      if (first) {
        return i18n.t('common.dateRange.since', { first });
      }
      return last
        ? i18n.t('common.dateRange.until', { last })
        : i18n.t('common.dateRange.all');
    },

    formatAge(timestamp, now) {
      return dayjs(Math.min(timestamp, now)).locale(i18n.language).from(now);
    },
  };
}
