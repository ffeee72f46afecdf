import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createRowMatcher } from '../analytics/rowFilter';
import readPage from '../services/history/readPage';
import { DAY_MS } from '../utils/time';
import useActiveCar from './useActiveCar';
import { getHistoryQueryKey } from './useHistoryQuery';
import useLogbook from './useLogbook';
import useSession from './useSession';

/** Older changes cannot affect the loaded pages; the margin covers the last day's total. */
function getLoadedRange(range, data) {
  const cursor = data?.pages.at(-1).nextCursor;
  return cursor ? { ...range, from: cursor.startAt - DAY_MS } : { ...range };
}

/** An infinite query of readPage results for `kind` under `filter`. */
export default function useHistoryPages(kind, filter) {
  const session = useSession();
  const car = useActiveCar();
  const logbook = useLogbook();
  const { isFocused } = useNavigation();
  const { range, tag } = filter;
  const query = useInfiniteQuery({
    queryKey: [...getHistoryQueryKey(session, car.id), 'pages', kind, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      readPage(session.getHistory(car), {
        kind,
        range,
        isMatch: createRowMatcher(filter, logbook),
        cursor,
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    meta: { getRange: data => getLoadedRange(range, data), isFocused },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

  // Unlike a new query key, a refetch keeps the loaded pages and the scroll position.
  const { refetch } = query;
  useEffect(() => {
    if (tag) {
      refetch();
    }
  }, [tag, logbook.tags, logbook.rules, refetch]);

  return query;
}
