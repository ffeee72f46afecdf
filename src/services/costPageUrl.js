import { URL } from 'react-native-url-polyfill';

/** Returns TeslaMate's cost page for `chargeId`, or null unless `teslaMateUrl` is http or https. */
export default function buildCostPageUrl(teslaMateUrl, chargeId) {
  const url = teslaMateUrl && URL.parse(teslaMateUrl);
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    return null;
  }
  return `${url.origin}${url.pathname.replace(/\/+$/, '')}/charge-cost/${chargeId}`;
}
