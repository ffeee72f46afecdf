import ipaddr from 'ipaddr.js';
import { URL, URLSearchParams } from 'react-native-url-polyfill';

const LAN_SUFFIXES = ['.local', '.lan', '.internal', '.home.arpa', '.ts.net'];
// carrierGradeNat is 100.64/10, from which Tailscale assigns addresses.
const LAN_IP_RANGES = [
  'loopback',
  'private',
  'linkLocal',
  'uniqueLocal',
  'carrierGradeNat',
];
const HOSTED_DOMAIN = 'api.myteslamate.com';
const HOSTED_HOST_PATTERN = /^([a-z0-9-]+)\.api\.myteslamate\.com$/;
const SCHEME_PATTERN = /^(https?:|[a-z][a-z0-9+.-]*:\/\/)/i;
const API_SUFFIX_PATTERN = /\/api(\/v1(\/.*)?)?$/i;
const TLS_PORTS = ['443', '8443'];

function isLanHost(hostname) {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(host)) {
    return LAN_IP_RANGES.includes(ipaddr.process(host).range());
  }
  return (
    !host.includes('.') || LAN_SUFFIXES.some(suffix => host.endsWith(suffix))
  );
}

/** TeslaMateApi itself speaks plain http, so that is the default on a LAN. */
function inferScheme({ hostname, port }) {
  const isTailscaleServe = hostname.endsWith('.ts.net') && port === '';
  return isLanHost(hostname) && !TLS_PORTS.includes(port) && !isTailscaleServe
    ? 'http'
    : 'https';
}

/** Returns the URL that `input` means as a person would type it, or null. */
export function parseTypedUrl(input) {
  const text = input.trim();
  if (SCHEME_PATTERN.test(text)) {
    return URL.parse(text);
  }
  const authority = ipaddr.IPv6.isValid(text) ? `[${text}]` : text;
  const httpUrl = URL.parse(`http://${authority}`);
  return httpUrl && URL.parse(`${inferScheme(httpUrl)}://${authority}`);
}

/** Returns a key under `servers.validation` unless `url` is a usable http or https URL, else null. */
export function findWebUrlError(url) {
  if (!url) {
    return 'urlInvalid';
  }
  if (url.protocol !== 'http:' && url.protocol !== 'https:') {
    return 'urlScheme';
  }
  // The polyfill does not apply IDNA, so "example。com" would pass as a one-label LAN name.
  return /[^\x20-\x7e]/.test(url.hostname) ? 'urlInternational' : null;
}

/** Returns a key under `servers.validation` naming what is wrong with the server address `input`, or null. */
export function findAddressError(input) {
  const url = parseTypedUrl(input);
  const webUrlError = findWebUrlError(url);
  if (webUrlError) {
    return webUrlError;
  }
  if (url.hostname.replace(/\.$/, '') === HOSTED_DOMAIN) {
    return 'urlFleetProxy';
  }
  return url.protocol === 'http:' && !isLanHost(url.hostname)
    ? 'urlInsecure'
    : null;
}

/**
 * Returns the base URLs that `url` can mean, likeliest first, without its login.
 * A trailing /api is usually pasted from a browser, but can be a real prefix.
 */
export function listBaseUrls(url) {
  const path = url.pathname.replace(/\/+$/, '');
  const basePath = path.replace(API_SUFFIX_PATTERN, '');
  const paths = /\/api$/i.test(path) ? [basePath, path] : [basePath];
  return paths.map(candidate => url.origin + candidate);
}

/** Returns the `{ username, secret }` typed into `url`, or null. */
export function readUrlLogin(url) {
  if (!url?.username) {
    return null;
  }
  // URLSearchParams decodes leniently, where decodeURIComponent throws on a bare "%".
  const decodeText = text =>
    new URLSearchParams(
      `text=${text.replace(/[+&]/g, encodeURIComponent)}`,
    ).get('text');
  return {
    username: decodeText(url.username),
    secret: decodeText(url.password),
  };
}

/** Accepts the instance label or its whole address. Returns the label, or null. */
export function parseHostedInstance(input) {
  const address = input.includes('.') ? input : getHostedAddress(input.trim());
  return (
    parseTypedUrl(address)?.hostname.match(HOSTED_HOST_PATTERN)?.[1] ?? null
  );
}

export const getHostedAddress = instance =>
  `https://${instance}.${HOSTED_DOMAIN}`;
