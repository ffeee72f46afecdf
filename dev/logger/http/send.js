const { performance } = require('perf_hooks');
const { setTimeout: sleep } = require('timers/promises');
const { promisify } = require('util');
const zlib = require('zlib');

const gzip = promisify(zlib.gzip);

/** Milliseconds that the real server was measured to take for each reply. */
const COST_MODEL = {
  drives: (matchedCount, returnedCount) =>
    10 + 0.055 * matchedCount + 0.04 * returnedCount,
  charges: (matchedCount, returnedCount) => 10 + 0.03 * returnedCount,
  drive: pointCount => 10 + 0.0164 * pointCount,
  charge: sampleCount => 10 + 0.014 * sampleCount,
  batteryHealth: () => 2700,
};

/**
 * Sends serialized JSON. It compresses before it waits, not while it streams,
 * because the measured `costMs` already includes the real server's gzip.
 */
async function sendJsonText(response, text, costMs = 0) {
  const { settings, startedAt, requestRecord } = response.locals;
  let body = Buffer.from(text);
  requestRecord.responseBytes = body.length;
  response.type('json').vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip');
    body = await gzip(body, {
      level: zlib.constants.Z_BEST_SPEED,
      chunkSize: 256 * 1024,
    });
  }
  const remainingMs = startedAt + costMs - performance.now();
  if (settings.modelCost && remainingMs > 0) {
    await sleep(Math.ceil(remainingMs), undefined, { ref: false });
  }
  response.send(body);
}

function sendJson(response, body, costMs) {
  return sendJsonText(response, JSON.stringify(body), costMs);
}

/** The real server reports a failed query under HTTP 200. */
function sendLoadError(response, subject) {
  return sendJson(response, { error: `Unable to load ${subject}.` });
}

function sendCarData(response, car, fields, costMs) {
  const { units } = response.locals.format;
  return sendJson(
    response,
    { data: { car: { car_id: car.id, car_name: car.name }, units, ...fields } },
    costMs,
  );
}

module.exports = {
  COST_MODEL,
  sendCarData,
  sendJson,
  sendJsonText,
  sendLoadError,
};
