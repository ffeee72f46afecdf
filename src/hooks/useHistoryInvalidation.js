import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasRangeOverlap } from '../utils/calendar';
import scheduleIdleTask from '../utils/scheduleIdleTask';
import { getHistoryQueryKey } from './useHistoryQuery';
import useSession from './useSession';

/** Cancels first: invalidation alone lets a first read finish on outdated rows. */
async function reloadQueries(queryClient, queries) {
  const filters = { predicate: query => queries.includes(query) };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Reloads the focused screen's queries at once, and those of covered screens when the thread is idle. */
function reloadChangedQueries(queryClient, queryKey, changedRange) {
  const changedQueries = queryClient.getQueryCache().findAll({
    queryKey,
    predicate: query =>
      hasRangeOverlap(query.meta.getRange(query.state.data), changedRange),
  });
  const isCovered = query => query.isActive() && !query.meta.isFocused();
  const coveredQueries = changedQueries.filter(isCovered);
  reloadQueries(
    queryClient,
    changedQueries.filter(query => !isCovered(query)),
  );
  if (coveredQueries.length > 0) {
    scheduleIdleTask(() => reloadQueries(queryClient, coveredQueries));
  }
}

/** Reloads the queries of `car` whose rows have changed. */
export default function useHistoryInvalidation(car) {
  const session = useSession();
  const queryClient = useQueryClient();
  const history = session.getHistory(car);

  useEffect(() => {
    const queryKey = getHistoryQueryKey(session, car.id);
    let handledRange = history.viewState.getState().changedRange;
    const unsubscribe = history.viewState.subscribe(({ changedRange }) => {
      if (changedRange !== handledRange) {
        handledRange = changedRange;
        reloadChangedQueries(queryClient, queryKey, changedRange);
      }
    });
    return () => {
      unsubscribe();
      // The sync continues while another car is active, so these results can become outdated.
      queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    };
  }, [history, queryClient, session, car.id]);
}
