import { getCalendarRange } from '../../utils/calendar';

/** Returns the BarChart bar of the month key `month`. */
export default function buildMonthBar({ formatDate }, month, value) {
  const { from } = getCalendarRange(month, 'month');
  return {
    value,
    label: formatDate('month', from),
    title: formatDate('shortMonthYear', from),
  };
}
