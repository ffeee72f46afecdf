const { pipeline } = require('stream/promises');
const axios = require('axios');

const MAX_REDIRECT_COUNT = 5;
const FORWARDED_HEADERS = ['api-version', 'content-encoding', 'content-length'];

/** Like the phones, follows a redirect only within the origin that holds the credentials. */
async function sendUpstream(config, redirectCount = 0) {
  const response = await axios.request({
    ...config,
    responseType: 'stream',
    decompress: false,
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
  });
  const { location } = response.headers;
  if (
    response.status < 300 ||
    response.status >= 400 ||
    !location ||
    redirectCount === MAX_REDIRECT_COUNT
  ) {
    return response;
  }
  const target = new URL(location, config.url);
  if (target.origin !== new URL(config.url).origin) {
    return response;
  }
  response.data.destroy();
  return sendUpstream({ ...config, url: target.href }, redirectCount + 1);
}

const isOwnOrigin = request =>
  request.get('origin') === `http://${request.get('host')}`;

/** Sends the request described in the JSON body, since the logger sends no CORS headers. */
async function relayRequest(request, response) {
  if (!isOwnOrigin(request)) {
    response.sendStatus(403);
    return;
  }
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  const { method, url, headers, data } = request.body;

  try {
    const upstream = await sendUpstream({
      method,
      url,
      headers,
      data,
      signal: controller.signal,
    });
    for (const name of FORWARDED_HEADERS.filter(
      header => header in upstream.headers,
    )) {
      response.set(name, upstream.headers[name]);
    }
    // The browser would act on a 3xx, 401 or 407 itself, so the status is sent in a header.
    response.type('text').set('relay-status', upstream.status);
    await pipeline(upstream.data, response);
  } catch (error) {
    // After a failure mid-stream, pipeline has already closed the browser's connection.
    if (!response.destroyed) {
      response.status(502).type('text').send(`${error.code} ${error.message}`);
    }
  }
}

module.exports = { isOwnOrigin, relayRequest };
