import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { recordSync } from '../store/slices/serversSlice';
import { adoptServerUnits } from '../store/slices/settingsSlice';
import { MINUTE_MS, isYoungerThan } from '../utils/time';
import useCarStatus from './useCarStatus';
import usePolling from './usePolling';
import useSession from './useSession';

// An older status comes from the cache, and another car can have synced since.
const MAX_SYNC_AGE_MS = 2 * MINUTE_MS;

// Rounded down so that the store is written once a minute, not on every poll.
const selectServerFacts = ({ fetchedAt, serverUnits }) => ({
  syncedAt: fetchedAt - (fetchedAt % MINUTE_MS),
  serverUnits,
});

/** Polls the status of `carId` and records what it says about the server. */
export default function useStatusPolling(carId) {
  const dispatch = useDispatch();
  const serverId = useSession().server.id;
  const { data: serverFacts, refetch } = useCarStatus(carId, selectServerFacts);
  usePolling(refetch);

  useEffect(() => {
    if (serverFacts) {
      dispatch(adoptServerUnits(serverFacts.serverUnits));
      if (isYoungerThan(serverFacts.syncedAt, MAX_SYNC_AGE_MS)) {
        dispatch(recordSync({ serverId, syncedAt: serverFacts.syncedAt }));
      }
    }
  }, [dispatch, serverId, serverFacts]);
}
