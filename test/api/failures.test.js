import { inspect } from 'util';
import { startLogger } from '../../dev/logger/startLogger';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  DEFAULT_PROXY_HEADERS,
  buildAuthHeaders,
} from '../../src/api/authHeaders';
import { PATHS } from '../../src/api/paths';
import {
  RECORDED_CAR,
  createClient,
  setUpReplayServer,
} from '../support/recordedClient';

const { serveHandler, serveRecording } = setUpReplayServer();

let logger;
beforeEach(async () => {
  logger = await startLogger({ driveCount: 10 });
});
afterEach(async () => {
  jest.useRealTimers();
  await logger.close();
});

function createAuthorizedClient(authMethod, credentialChanges) {
  const credential = {
    ...DEFAULT_PROXY_HEADERS,
    ...TEST_LOGINS[authMethod],
    ...credentialChanges,
  };
  return createClient(logger.url, {
    loadAuthHeaders: () => buildAuthHeaders(authMethod, credential),
  });
}

test.each(['none', 'basic', 'accessProxy', 'bearer', 'header'])(
  'auth method %s is accepted',
  async auth => {
    logger.updateSettings({ auth });
    expect((await createAuthorizedClient(auth).getCars()).cars).toHaveLength(1);
  },
);

test('a Basic password is encoded as UTF-8', () => {
  expect(
    buildAuthHeaders('basic', { username: 'jörg', secret: 'pä ss:€' }),
  ).toEqual({
    Authorization: `Basic ${Buffer.from('jörg:pä ss:€').toString('base64')}`,
  });
});

test('an error holds no credential', async () => {
  logger.updateSettings({ fault: 'connectionReset' });
  const error = await createAuthorizedClient('bearer')
    .getCars()
    .catch(rejection => rejection);
  expect(inspect(error, { depth: null })).not.toContain(
    TEST_LOGINS.bearer.secret,
  );
});

test.each([
  ['unauthorized', 'unauthorized'],
  ['forbidden', 'unauthorized'],
  ['loginPage', 'proxyRejected'],
  ['loginRedirect', 'proxyRejected'],
  ['badGateway', 'gateway'],
  ['emptyBody', 'emptyResponse'],
  ['databaseDown', 'serverError'],
  ['teslaMateWeb', 'teslaMateWeb'],
  ['connectionReset', 'unreachable'],
])('fault %s is reported as %s', async (fault, kind) => {
  logger.updateSettings({ fault });
  await expect(createClient(logger.url).getCars()).rejects.toMatchObject({
    kind,
  });
});

test('a wrong sub-path is reported as notFound', async () => {
  await expect(
    createClient(`${logger.url}/wrong`).getCars(),
  ).rejects.toMatchObject({ kind: 'notFound' });
});

test('https to a plain http port is reported as tls', async () => {
  await expect(
    createClient(logger.url.replace('http', 'https')).getCars(),
  ).rejects.toMatchObject({ kind: 'tls' });
});

test('a failed car list is an error, not an empty list', async () => {
  await expect(
    serveRecording('older/v1.21.1-cars.json').getCars(),
  ).rejects.toMatchObject({
    kind: 'serverError',
    details: { serverMessage: 'Unable to load cars.' },
  });
});

test('a null car list is empty', async () => {
  expect(
    (await serveRecording('scenarios/cars-none.json').getCars()).cars,
  ).toEqual([]);
});

test.each([
  'errors/status-broker-down.json',
  'errors/status-mqtt-disabled.txt',
  'errors/status-mqtt-disabled-gzip.txt',
  'errors/status-no-message-yet.json',
])('%s is reported as noLiveData', async fileName => {
  await expect(serveRecording(fileName).getStatus(1)).rejects.toMatchObject({
    kind: 'noLiveData',
  });
});

test('a 501 from the status route is reported as noLiveData', async () => {
  const client = serveHandler((request, response) =>
    response.writeHead(501).end('{"error":"mqtt disabled"}'),
  );
  await expect(client.getStatus(1)).rejects.toMatchObject({
    kind: 'noLiveData',
  });
});

test('15 seconds of silence is reported as timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const client = serveHandler(() => jest.advanceTimersByTime(15000));
  await expect(client.getCars()).rejects.toMatchObject({ kind: 'timeout' });
});

test('a response over 100 MB is refused at its first bytes', async () => {
  const client = serveHandler((request, response) =>
    response.writeHead(200, { 'Content-Length': 100e6 + 1 }).write('{"data":'),
  );
  await expect(client.getCars()).rejects.toMatchObject({
    kind: 'responseTooLarge',
  });
});

test('aborting the client cancels its request in flight', async () => {
  const controller = new AbortController();
  logger.setInterceptor(() => controller.abort());
  await expect(
    createClient(logger.url, { signal: controller.signal }).getCars(),
  ).rejects.toMatchObject({ kind: 'cancelled' });
});

test('date filters are sent in UTC with Z', async () => {
  await createClient(logger.url).getRows('drives', RECORDED_CAR, {
    startsFrom: Date.parse('2026-07-01T00:00:00+02:00'),
  });
  expect(decodeURIComponent(logger.requests[0].url)).toContain(
    'startDate=2026-06-30T22:00:00Z',
  );
});

test.each(Object.keys(PATHS).filter(name => PATHS[name].length > 0))(
  'an id cannot steer path %s to a command',
  name => {
    expect(() => PATHS[name]('1/wake_up?', 1)).toThrow('id must be an integer');
  },
);
