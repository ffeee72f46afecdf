import pLimit from 'p-limit';
import { selectActiveServer } from '../store/slices/serversSlice';
import createObservable from '../utils/createObservable';
import createServerSession from './serverSession';

/** Keeps one open session for the store's active server, in `state.session`. */
export default function createSessionManager({ store, device, queryClient }) {
  const state = createObservable({ session: null });
  const enqueue = pLimit(1);
  let isSuspended = false;

  function replaceSession() {
    const previous = state.getState().session;
    const server = selectActiveServer(store.getState());
    state.setState({
      session: server && createServerSession({ server, device }),
    });
    if (previous) {
      previous.close();
      queryClient.removeQueries({ queryKey: [previous.key] });
    }
  }

  async function runWithoutSession(task) {
    isSuspended = true;
    try {
      await state.getState().session?.close();
      await task();
    } finally {
      isSuspended = false;
      replaceSession();
    }
  }

  store.subscribe(() => {
    const sessionServer = state.getState().session?.server ?? null;
    if (
      !isSuspended &&
      sessionServer !== selectActiveServer(store.getState())
    ) {
      replaceSession();
    }
  });
  replaceSession();

  return {
    state,

    /** Runs `task` while no session can write to the cache, then opens a new session. */
    runWithoutSession: task => enqueue(runWithoutSession, task),
  };
}
