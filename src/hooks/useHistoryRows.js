import readRows from '../services/history/readRows';
import useHistoryQuery from './useHistoryQuery';

/** Queries readRows. Other options go to useQuery. */
export default function useHistoryRows({
  range,
  kinds,
  isCacheOnly,
  ...options
} = {}) {
  return useHistoryQuery({
    key: ['rows', { kinds, isCacheOnly }],
    range,
    read: (history, { signal }) =>
      readRows(history, { range, kinds, isCacheOnly, signal }),
    ...options,
  });
}
