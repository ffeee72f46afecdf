import AppError from '../utils/AppError';

const MAX_MESSAGE_LENGTH = 200;
const AUTH_STATUSES = [401, 403, 407];
const FIRST_GATEWAY_STATUS = 502;

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function classifyFailure(status, text, body) {
  if (AUTH_STATUSES.includes(status)) {
    return 'unauthorized';
  }
  // Native code follows same-origin redirects, so a 3xx points at another origin.
  if (status >= 300 && status < 400) {
    return 'proxyRejected';
  }
  if (status === 404) {
    return 'notFound';
  }
  if (status >= FIRST_GATEWAY_STATUS) {
    return 'gateway';
  }
  if (typeof body?.error === 'string' && (status < 300 || status >= 500)) {
    return 'serverError';
  }
  if (text === '' && (status < 300 || status === 500)) {
    return 'emptyResponse';
  }
  if (status >= 400) {
    return 'httpError';
  }
  return /^\s*</.test(text) ? 'proxyRejected' : 'invalidResponse';
}

/** Returns the `data` envelope of `response`. Errors also arrive as HTTP 200. */
export default function parseResponse({ status, data: text }) {
  const body = parseJsonOrNull(text);
  if (
    status < 300 &&
    !body?.error &&
    body?.data &&
    typeof body.data === 'object'
  ) {
    return body.data;
  }
  const kind = classifyFailure(status, text, body);
  throw new AppError(kind, {
    status,
    code: body?.code,
    serverMessage:
      kind === 'serverError'
        ? body.error.slice(0, MAX_MESSAGE_LENGTH)
        : undefined,
  });
}
