import { readDays } from '../services/history/recentReads';
import { getRecentDaysRange } from '../utils/calendar';
import useHistoryQuery from './useHistoryQuery';
import useToday from './useToday';

/** Queries readDays for the `dayCount` days that end with today. */
export default function useRecentDays(dayCount) {
  const range = getRecentDaysRange(dayCount, useToday());
  return useHistoryQuery({
    key: ['recentDays'],
    range,
    read: history => readDays(history, range),
  });
}
