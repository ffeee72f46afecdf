import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { rangesOverlap } from '../utils/calendar';
import useCarStatus from './useCarStatus';
import useConnection from './useConnection';
import { getHistoryQueryKey } from './useHistoryQuery';
import useIsForeground from './useIsForeground';
import useSession from './useSession';
import useToday from './useToday';

/**
 * Changes whenever a drive or charge may have ended. The odometer covers a drive
 * that started and ended between two polls.
 */
function selectActivityMarker({ state, odometerKm }) {
  return state === 'driving' || state === 'charging'
    ? state
    : `parked at ${odometerKm}`;
}

/** Cancels first: invalidation alone lets a first read finish on outdated rows. */
async function reloadQueries(queryClient, filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Syncs `car`'s history when it may have changed, and reloads the affected queries. */
export default function useHistorySync(car) {
  const session = useSession();
  const queryClient = useQueryClient();
  const history = session.getHistory(car);
  const isForeground = useIsForeground();
  const { hasNetwork, error } = useConnection();
  const activityMarker = useCarStatus(car.id, selectActivityMarker).data;
  const canSync = isForeground && hasNetwork && !error;
  const today = useToday();

  // `today` is a dependency because a day's totals are unknown until a sync has read it.
  useEffect(() => {
    if (canSync) {
      history.sync();
    }
  }, [history, canSync, today]);

  useEffect(() => {
    if (activityMarker) {
      history.reportActivity(activityMarker);
    }
  }, [history, activityMarker]);

  useEffect(() => {
    let handledRange = history.state.getState().changedRange;
    return history.state.subscribe(({ changedRange }) => {
      if (changedRange !== handledRange) {
        handledRange = changedRange;
        reloadQueries(queryClient, {
          queryKey: getHistoryQueryKey(session, car.id),
          predicate: query =>
            rangesOverlap(query.meta.getRange(query.state.data), changedRange),
        });
      }
    });
  }, [history, queryClient, session, car.id]);
}
