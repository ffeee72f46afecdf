import axios, { AxiosError } from 'axios';
import { getSwitches } from './switches';

/** An axios adapter that sends each request through the preview server's relay. */
export default async function sendThroughRelay(config) {
  if (getSwitches().isAirplaneMode) {
    throw new AxiosError('isAirplaneMode is true', AxiosError.ERR_NETWORK);
  }
  const { method, headers, data, signal, onDownloadProgress } = config;
  const response = await axios.post(
    '/relay',
    { method, url: axios.getUri(config), headers, data },
    { responseType: 'text', withXSRFToken: false, signal, onDownloadProgress },
  );
  return {
    ...response,
    config,
    status: Number(response.headers['relay-status']),
  };
}
