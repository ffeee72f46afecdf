import { encode as encodeBase64 } from 'js-base64';

const HEADER_BUILDERS = {
  none: () => ({}),
  basic: ({ username, secret }) => ({
    Authorization: `Basic ${encodeBase64(`${username}:${secret}`)}`,
  }),
  accessProxy: ({ clientId, secret, clientIdHeader, secretHeader }) => ({
    [clientIdHeader]: clientId,
    [secretHeader]: secret,
  }),
  bearer: ({ secret }) => ({ Authorization: `Bearer ${secret}` }),
  header: ({ headerName, secret }) => ({ [headerName]: secret }),
};

export const AUTH_METHODS = Object.keys(HEADER_BUILDERS);

export const DEFAULT_PROXY_HEADERS = {
  clientIdHeader: 'CF-Access-Client-Id',
  secretHeader: 'CF-Access-Client-Secret',
};

export function buildAuthHeaders(authMethod, credential) {
  return HEADER_BUILDERS[authMethod](credential);
}
