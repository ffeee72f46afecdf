import useObservable from './useObservable';
import useRuntime from './useRuntime';

/** Returns the active server's session, or null when no server is saved. */
export default function useSession() {
  return useObservable(useRuntime().sessions.state).session;
}
