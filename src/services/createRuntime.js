import { QueryClient } from '@tanstack/react-query';
import loadStore from '../store/loadStore';
import { MINUTE_MS, SECOND_MS } from '../utils/time';
import createSessionManager from './sessionManager';

const QUERY_DEFAULTS = {
  // Most queries read the on-device cache, so they must run offline too.
  networkMode: 'always',
  retry: false,
  refetchOnWindowFocus: false,
  gcTime: MINUTE_MS,
};

/** Loads the owner's data and creates the long-lived objects that screens share. */
export default async function createRuntime(device) {
  const { store, persistence } = await loadStore(device.storage);
  const queryClient = new QueryClient({
    // A mutation's variables can hold credentials, so it is dropped soon after use.
    // With a gcTime of 0, a pending one would be checked in a busy loop.
    defaultOptions: {
      queries: QUERY_DEFAULTS,
      mutations: { networkMode: 'always', gcTime: SECOND_MS },
    },
  });
  const sessions = createSessionManager({ store, device, queryClient });

  async function close() {
    await sessions.state.getState().session?.close();
    queryClient.clear();
  }

  return { close, device, persistence, queryClient, sessions, store };
}
