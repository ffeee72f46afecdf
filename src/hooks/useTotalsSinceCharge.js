import { readUseSinceCharge } from '../services/history/recentReads';
import { getRecentDaysRange } from '../utils/calendar';
import useHistoryQuery from './useHistoryQuery';
import useToday from './useToday';

/** Queries readUseSinceCharge, searching the last `dayCount` days for the charge. */
export default function useTotalsSinceCharge(dayCount) {
  const range = getRecentDaysRange(dayCount, useToday());
  return useHistoryQuery({
    key: ['sinceCharge'],
    range,
    read: (history, { signal }) =>
      readUseSinceCharge(history, { range, signal }),
  });
}
