const { TEST_LOGINS } = require('../../../dev/testLogins');
const { startTestLogger } = require('./testLogger');

const { basic, accessProxy, bearer, header } = TEST_LOGINS;

describe.each([
  [
    'basic',
    401,
    basic.secret,
    secret => ({
      Authorization: `Basic ${btoa(`${basic.username}:${secret}`)}`,
    }),
  ],
  [
    'accessProxy',
    302,
    accessProxy.secret,
    secret => ({
      'CF-Access-Client-Id': accessProxy.clientId,
      'CF-Access-Client-Secret': secret,
    }),
  ],
  [
    'bearer',
    401,
    bearer.secret,
    secret => ({ Authorization: `Bearer ${secret}` }),
  ],
  ['header', 403, header.secret, secret => ({ [header.headerName]: secret })],
])('%s auth', (auth, rejectionStatus, testSecret, getHeaders) => {
  test.each([
    [200, testSecret],
    [rejectionStatus, 'wrong'],
  ])('answers %d to the secret %s', async (expected, secret) => {
    const logger = await startTestLogger({ auth });
    const response = await logger.fetchPath('/cars', {
      headers: getHeaders(secret),
      redirect: 'manual',
    });
    expect(response.status).toBe(expected);
  });
});

test.each([
  ['unauthorized', 401, /Authorization Required/],
  ['forbidden', 403, /Forbidden/],
  ['badGateway', 502, /Bad Gateway/],
  ['loginPage', 200, /Sign in/],
  ['emptyBody', 200, /^$/],
  ['teslaMateWeb', 404, /^Not Found$/],
])('the fault %s answers %d', async (fault, expectedStatus, expectedBody) => {
  const response = await (await startTestLogger({ fault })).fetchPath('/cars');
  expect(response.status).toBe(expectedStatus);
  expect(await response.text()).toMatch(expectedBody);
});

test('loginRedirect leads to another origin that records requests', async () => {
  const logger = await startTestLogger({ fault: 'loginRedirect' });
  const response = await logger.fetchPath('/cars', {
    headers: { 'X-Probe': '1' },
  });
  expect(new URL(response.url).origin).not.toBe(logger.url);
  expect(logger.loginRequests).toMatchObject([{ headers: { 'x-probe': '1' } }]);
});

test('connectionReset resets the socket', async () => {
  const logger = await startTestLogger({ fault: 'connectionReset' });
  await expect(logger.fetchPath('/cars')).rejects.toMatchObject({
    cause: { code: 'ECONNRESET' },
  });
});

test('close ends a stalled request', async () => {
  const logger = await startTestLogger({ fault: 'stall' });
  logger.setInterceptor((request, response, next) => {
    next();
    setImmediate(logger.close);
  });
  await expect(logger.fetchPath('/cars')).rejects.toThrow('fetch failed');
});

test('an interceptor runs before auth until it is cleared', async () => {
  const logger = await startTestLogger({ auth: 'bearer' });
  logger.setInterceptor((request, response) => response.sendStatus(429));
  expect((await logger.fetchPath('/cars')).status).toBe(429);
  logger.setInterceptor(null);
  expect((await logger.fetchPath('/cars')).status).toBe(401);
});

test('a gzipped reply is recorded with its uncompressed size', async () => {
  const logger = await startTestLogger();
  const response = await logger.fetchPath('/cars/1/drives?show=50');
  const { byteLength } = await response.arrayBuffer();
  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect(logger.requests).toMatchObject([
    {
      method: 'GET',
      url: '/api/v1/cars/1/drives?show=50',
      responseBytes: byteLength,
    },
  ]);
});

test('replies have no CORS or cache headers', async () => {
  const logger = await startTestLogger();
  const response = await logger.fetchPath('/cars', {
    headers: { Origin: 'http://localhost:8090' },
  });
  expect(
    [...response.headers.keys()].filter(name =>
      /access-control|etag|cache/.test(name),
    ),
  ).toEqual([]);
});

test('latency and modelled cost leave the reply unchanged', async () => {
  const logger = await startTestLogger();
  const expected = await logger.fetchBody('/cars/1/drives');
  logger.updateSettings({ latencyMs: 5, modelCost: true });
  expect(await logger.fetchBody('/cars/1/drives')).toEqual(expected);
});

test.each([{ fault: 'slow' }, { unit: 'mi' }])(
  'updateSettings refuses %j',
  async changes => {
    const logger = await startTestLogger();
    expect(() => logger.updateSettings(changes)).toThrow('expected one of');
  },
);
