import createLoggerClient from '../../api/loggerClient';
import { loadAuthHeaders } from '../credentials';
import createStatusReader from '../statusReader';

/** Reads one car's status without a session, so its server need not be active. */
export default function createStatusSource(device, { server, carId }) {
  const controller = new AbortController();
  const readCarStatus = createStatusReader(
    createLoggerClient({
      baseUrl: server.baseUrl,
      adapter: device.httpAdapter,
      loadAuthHeaders: () => loadAuthHeaders(device.keychain, server),
      signal: controller.signal,
    }),
  );
  let pendingRequest = null;

  return {
    server,
    carId,
    close: () => controller.abort(),

    /** Joins the request in flight, if there is one. */
    readStatus() {
      pendingRequest ??= readCarStatus(carId).finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
  };
}
