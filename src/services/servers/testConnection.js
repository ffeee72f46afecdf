import { buildAuthHeaders } from '../../api/authHeaders';
import { isNoResponseError } from '../../api/errorKinds';
import createLoggerClient from '../../api/loggerClient';

/** Resolves with `{ baseUrl, cars }` for the first of `draft.baseUrls` that lists cars. */
export default async function testConnection(device, draft) {
  const errors = [];
  for (const baseUrl of draft.baseUrls) {
    const client = createLoggerClient({
      baseUrl,
      adapter: device.httpAdapter,
      loadAuthHeaders: () =>
        buildAuthHeaders(draft.authMethod, draft.credential),
    });
    try {
      const { cars } = await client.getCars();
      return { baseUrl, cars };
    } catch (error) {
      // The candidates share one host.
      if (isNoResponseError(error)) {
        throw error;
      }
      errors.push(error);
    }
  }
  throw errors.find(error => error.kind !== 'notFound') ?? errors[0];
}
