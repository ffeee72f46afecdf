import { URL } from 'react-native-url-polyfill';
import { findWebUrlError, parseTypedUrl } from './serverAddress';

// A cost page pasted from the browser means the address above it.
const BASE_PATH_SUFFIX_PATTERN = /(\/charge-cost(\/\d+)?)?\/*$/i;

const getBaseUrl = url =>
  url.origin + url.pathname.replace(BASE_PATH_SUFFIX_PATTERN, '');

/**
 * Returns a key under `servers.validation` naming what is wrong with `input`, or null.
 * Plain http is allowed for any host, because only the browser opens this address.
 */
export function findTeslaMateAddressError(input) {
  const url = parseTypedUrl(input);
  const hasLogin = url?.username || url?.password;
  return findWebUrlError(url) ?? (hasLogin ? 'urlLogin' : null);
}

/** Returns the base URL for a valid `input`, or null when it is empty. */
export function parseTeslaMateAddress(input) {
  return input === '' ? null : getBaseUrl(parseTypedUrl(input));
}

/** Returns TeslaMate's cost page for `chargeId`, or null unless `teslaMateUrl` is http or https. */
export function buildCostPageUrl(teslaMateUrl, chargeId) {
  const url = teslaMateUrl && URL.parse(teslaMateUrl);
  return url && ['http:', 'https:'].includes(url.protocol)
    ? `${getBaseUrl(url)}/charge-cost/${chargeId}`
    : null;
}
