const NO_RESPONSE_KINDS = ['timeout', 'unreachable', 'tls'];
const CREDENTIAL_KINDS = [
  'unauthorized',
  'proxyRejected',
  'credentialsMissing',
];
const TRANSIENT_KINDS = [
  ...NO_RESPONSE_KINDS,
  'gateway',
  'serverError',
  'emptyResponse',
  'httpError',
  'invalidResponse',
  'keychainUnavailable',
  'storageWrite',
];
const ADDRESS_KINDS = ['notFound', 'teslaMateWeb', 'tls'];

export const isAddressError = error => ADDRESS_KINDS.includes(error?.kind);

export const isNoResponseError = error =>
  NO_RESPONSE_KINDS.includes(error?.kind);

export const isCredentialError = error =>
  CREDENTIAL_KINDS.includes(error?.kind);

export const isCancellation = error => error?.kind === 'cancelled';

/** The server was reached and reported that its own query failed. */
export const isQueryError = error => error?.kind === 'serverError';

/** The same request can succeed later without the owner changing a setting. */
export const isTransientError = error => TRANSIENT_KINDS.includes(error?.kind);

/** The server has no finished drive or charge with the requested id. */
export const isMissingRowError = error =>
  isQueryError(error) &&
  error.details.serverMessage.startsWith('No rows were returned');
