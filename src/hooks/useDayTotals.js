import useHistoryQuery from './useHistoryQuery';

/** Queries `{ day, ...totals }` for each day of `range` that has rows, oldest first. `options` go to useQuery. */
export default function useDayTotals(range, options) {
  return useHistoryQuery({
    key: ['dayTotals'],
    range,
    read: history => history.readDayTotals(range),
    ...options,
  });
}
