import axios, { AxiosError } from 'axios';
import { getSwitches } from './switches';

// The adapter that the phones use, so a request passes through axios once, as there.
const sendXhr = axios.getAdapter('xhr');

/** An axios adapter that sends each request through the preview server's relay. */
export default async function sendThroughRelay(config) {
  if (getSwitches().isAirplaneMode) {
    throw new AxiosError('isAirplaneMode is true', AxiosError.ERR_NETWORK);
  }
  const { method, headers, data, signal, onDownloadProgress } = config;
  const response = await sendXhr({
    method: 'post',
    url: '/relay',
    headers: { 'Content-Type': 'application/json' },
    data: JSON.stringify({ method, url: axios.getUri(config), headers, data }),
    responseType: 'text',
    validateStatus: status => status === 200,
    withXSRFToken: false,
    signal,
    onDownloadProgress,
  });
  return {
    ...response,
    config,
    status: Number(response.headers['relay-status']),
  };
}
