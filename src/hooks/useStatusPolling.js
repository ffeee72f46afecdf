import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { recordSync } from '../store/slices/serversSlice';
import { adoptServerUnits } from '../store/slices/settingsSlice';
import { MINUTE_MS } from '../utils/time';
import useCarStatus from './useCarStatus';
import usePolling from './usePolling';
import useSession from './useSession';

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
      dispatch(recordSync({ serverId, syncedAt: serverFacts.syncedAt }));
    }
  }, [dispatch, serverId, serverFacts]);
}
