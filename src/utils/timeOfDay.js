import { MINUTES_PER_DAY } from './time';

const TIME_PATTERN = /^(\d{1,2})[:.,h]?([0-5]\d)?(am|pm)?$/;

/** Parses text such as "23:30", "2330", "7" or "11:30 pm" to minutes after midnight, else null. */
export function parseTimeOfDay(text) {
  const match = text.toLowerCase().replace(/\s/g, '').match(TIME_PATTERN);
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (meridiem) {
    const hourOfDay = (hour % 12) + (meridiem === 'pm' ? 12 : 0);
    return hour >= 1 && hour <= 12 ? hourOfDay * 60 + minute : null;
  }
  const minuteOfDay = hour * 60 + minute;
  return minuteOfDay <= MINUTES_PER_DAY ? minuteOfDay % MINUTES_PER_DAY : null;
}

/** Returns "HH:MM", which parseTimeOfDay reads back in every locale. */
export function formatTimeOfDay(minuteOfDay) {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}
