import useHistoryQuery from './useHistoryQuery';

/** Queries `{ day, ...totals }` for each day of `range` that has rows, oldest first. */
export default function useDayTotals(range) {
  return useHistoryQuery({
    key: ['dayTotals'],
    range,
    read: history => history.readDayTotals(range),
  });
}
