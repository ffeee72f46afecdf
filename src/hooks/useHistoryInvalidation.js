import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { rangesOverlap } from '../utils/calendar';
import { getHistoryQueryKey } from './useHistoryQuery';
import useSession from './useSession';

/** Cancels first: invalidation alone lets a first read finish on outdated rows. */
async function reloadQueries(queryClient, filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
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
        reloadQueries(queryClient, {
          queryKey,
          predicate: query =>
            rangesOverlap(query.meta.getRange(query.state.data), changedRange),
        });
      }
    });
    return () => {
      unsubscribe();
      // The sync continues while another car is active, so these results can become outdated.
      queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    };
  }, [history, queryClient, session, car.id]);
}
