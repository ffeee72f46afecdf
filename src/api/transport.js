import axios from 'axios';
import AppError from '../utils/AppError';
import { SECOND_MS } from '../utils/time';

const IDLE_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_RESPONSE_BYTES = 100e6;
// XMLHttpRequest exposes only the system's error text, which iOS localises.
const TLS_ERROR_PATTERN =
  /\bssl|\btls|[cz]ertifi[ck]|trust anchor|not verified|证书/i;

function classifyNetworkError(error) {
  const description = `${error.message} ${error.request?.responseText}`;
  return TLS_ERROR_PATTERN.test(description) ? 'tls' : 'unreachable';
}

/**
 * Returns `sendRequest(config, signals)`, which resolves with the raw response
 * for any HTTP status and rejects with an AppError when there is none.
 */
export default function createTransport({ baseUrl, adapter }) {
  const http = axios.create({
    adapter,
    baseURL: baseUrl,
    responseType: 'text',
    validateStatus: null,
    withCredentials: false,
  });

  return async function sendRequest(config, signals) {
    if (signals.some(signal => signal?.aborted)) {
      throw new AppError('cancelled');
    }

    const controller = new AbortController();
    let abortKind = null;
    let idleTimer;

    function abortRequest(kind) {
      abortKind = kind;
      controller.abort();
    }

    // An idle timeout, so that a large download on a slow link completes.
    function restartIdleTimer() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => abortRequest('timeout'), IDLE_TIMEOUT_MS);
    }

    function handleProgress({ loaded, total = 0 }) {
      if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) {
        abortRequest('responseTooLarge');
      } else if (!abortKind) {
        restartIdleTimer();
      }
    }

    const cancelRequest = () => abortRequest('cancelled');
    signals.forEach(signal => signal?.addEventListener('abort', cancelRequest));
    restartIdleTimer();

    let response;
    try {
      response = await http.request({
        ...config,
        signal: controller.signal,
        onDownloadProgress: handleProgress,
      });
    } catch (error) {
      throw new AppError(abortKind ?? classifyNetworkError(error));
    } finally {
      clearTimeout(idleTimer);
      signals.forEach(signal =>
        signal?.removeEventListener('abort', cancelRequest),
      );
    }

    // Progress events can count compressed bytes.
    if (response.data.length > MAX_RESPONSE_BYTES) {
      throw new AppError('responseTooLarge');
    }
    return response;
  };
}
