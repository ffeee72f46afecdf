import { isConnectionOffline } from '../services/serverSession';
import useObservable from './useObservable';
import useSession from './useSession';

/** Returns `{ hasNetwork, error, isOffline }` for the active server. */
export default function useConnection() {
  const connection = useObservable(useSession().connection);
  return { ...connection, isOffline: isConnectionOffline(connection) };
}
