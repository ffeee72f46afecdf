import {
  isCancellation,
  isCredentialError,
  isNoResponseError,
} from '../api/errorKinds';
import createLoggerClient from '../api/loggerClient';
import createObservable from '../utils/createObservable';
import { loadAuthHeaders } from './credentials';
import createCarHistory from './history/carHistory';
import createStatusReader from './statusReader';
import { createCache } from './storage/cache';

let sessionCount = 0;

export function isConnectionOffline({ hasNetwork, error }) {
  return !hasNetwork || isNoResponseError(error);
}

/** Everything that belongs to one server while it is in use. */
export default function createServerSession({ server, device }) {
  const controller = new AbortController();
  const cache = createCache(device.storage, server.id);
  // `error` is set while the last request got no response or was not authorised.
  const connection = createObservable({ hasNetwork: true, error: null });
  const unsubscribeNetwork = device.network.subscribe(hasNetwork =>
    connection.setState({ hasNetwork }),
  );
  const cacheStatus = createObservable({ error: null });
  const historiesByCarId = new Map();
  let authHeaders = null;

  async function getAuthHeaders() {
    authHeaders ??= await loadAuthHeaders(device.keychain, server);
    return authHeaders;
  }

  function recordOutcome(error) {
    const connectionError =
      isNoResponseError(error) || isCredentialError(error) ? error : null;
    if (
      !isCancellation(error) &&
      connectionError?.kind !== connection.getState().error?.kind
    ) {
      connection.setState({ error: connectionError });
    }
  }

  const client = createLoggerClient({
    baseUrl: server.baseUrl,
    adapter: device.httpAdapter,
    loadAuthHeaders: getAuthHeaders,
    signal: controller.signal,
    onSettled: recordOutcome,
  });
  const isOffline = () => isConnectionOffline(connection.getState());

  sessionCount += 1;
  return {
    // The first element of every query key, so no session sees another's data.
    key: `session-${sessionCount}`,
    server,
    cache,
    cacheStatus,
    client,
    connection,
    readStatus: createStatusReader(client),

    /** Does not wait for the write; a failure becomes `cacheStatus.error`. */
    saveToCache(name, data) {
      cache.writeEntries({ [name]: data }).then(
        () => cacheStatus.setState({ error: null }),
        error => cacheStatus.setState({ error }),
      );
    },

    getHistory(car) {
      if (!historiesByCarId.has(car.id)) {
        historiesByCarId.set(
          car.id,
          createCarHistory({ client, cache, car, isOffline }),
        );
      }
      return historiesByCarId.get(car.id);
    },

    /** Cancels every request and resolves once nothing more can be written. */
    close() {
      controller.abort();
      unsubscribeNetwork();
      historiesByCarId.forEach(history => history.close());
      return cache.close();
    },
  };
}
