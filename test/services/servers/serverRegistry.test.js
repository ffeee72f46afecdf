import { startLogger } from '../../../dev/logger/startLogger';
import { TEST_LOGINS } from '../../../dev/testLogins';
import createRuntime from '../../../src/services/createRuntime';
import {
  deleteServer,
  saveServer,
} from '../../../src/services/servers/serverRegistry';
import { listCacheKeys } from '../../../src/services/storage/cache';
import { putServer } from '../../../src/store/slices/serversSlice';
import { buildServer, createTestDevice } from '../../support/testDevice';

let loggers;
let runtime;

const getSession = () => runtime.sessions.state.getState().session;

function buildDraft(url, fields) {
  return {
    ...buildServer(url),
    authMethod: 'bearer',
    credential: TEST_LOGINS.bearer,
    baseUrls: [url],
    ...fields,
  };
}

beforeEach(async () => {
  loggers = await Promise.all(
    [1, 2].map(seed => startLogger({ seed, driveCount: 50, auth: 'bearer' })),
  );
  runtime = await createRuntime(createTestDevice());
  await saveServer(runtime, buildDraft(loggers[0].url), null);
  const { cars } = await getSession().client.getCars();
  await getSession().getHistory(cars[0]).syncRows();
});

afterEach(() =>
  Promise.all([runtime, ...loggers].map(resource => resource.close())),
);

test('the secret is in the keychain only', () => {
  const { device, store } = runtime;
  expect([...device.keychain.secrets.values()].join()).toContain(
    TEST_LOGINS.bearer.secret,
  );
  expect(
    JSON.stringify([store.getState(), [...device.storage.items]]),
  ).not.toContain(TEST_LOGINS.bearer.secret);
});

test('deleting a server removes its cache and its secret', async () => {
  await deleteServer(runtime, getSession().server.id);
  expect(await listCacheKeys(runtime.device.storage)).toEqual([]);
  expect(runtime.device.keychain.secrets.size).toBe(0);
});

test('renaming a server keeps its cache', async () => {
  const expectedKeys = await listCacheKeys(runtime.device.storage);
  await saveServer(
    runtime,
    buildDraft(loggers[0].url, { name: 'Renamed' }),
    getSession().server,
  );
  expect(await listCacheKeys(runtime.device.storage)).toEqual(expectedKeys);
});

test('changing the address discards the cache', async () => {
  await saveServer(runtime, buildDraft(loggers[1].url), getSession().server);
  expect(await listCacheKeys(runtime.device.storage)).toEqual([]);
});

test('a secret saved for one origin is not sent to another', async () => {
  runtime.store.dispatch(
    putServer(
      buildServer(loggers[1].url, {
        id: getSession().server.id,
        authMethod: 'bearer',
      }),
    ),
  );
  await expect(getSession().client.getCars()).rejects.toMatchObject({
    kind: 'credentialsMissing',
  });
  expect(loggers[1].requests).toEqual([]);
});

test('a real /api prefix is kept', async () => {
  const { url } = loggers[1];
  loggers[1].setInterceptor((request, response, next) => {
    request.url = request.url.replace('/mytesla/api', '');
    next();
  });
  await saveServer(
    runtime,
    buildDraft(url, { baseUrls: [`${url}/mytesla`, `${url}/mytesla/api`] }),
    null,
  );
  expect(getSession().server.baseUrl).toBe(`${url}/mytesla/api`);
});

test('a locked keychain leaves the saved servers unchanged', async () => {
  const expectedState = runtime.store.getState();
  runtime.device.keychain.writeSecret = () =>
    Promise.reject(new Error('keychain locked'));
  await expect(
    saveServer(runtime, buildDraft(loggers[1].url), null),
  ).rejects.toMatchObject({ kind: 'keychainUnavailable' });
  expect(runtime.store.getState()).toBe(expectedState);
});

test('no session can write during the second of two overlapping suspensions', async () => {
  const { runWithoutSession } = runtime.sessions;
  const firstSuspension = runWithoutSession(() => {});
  const secondSuspension = runWithoutSession(async () => {
    await firstSuspension;
    await getSession().cache.writeEntries({ cars: {} });
  });
  await expect(secondSuspension).rejects.toMatchObject({ kind: 'cancelled' });
});
