import { EMPTY_EXTENSIONS } from '../../../dev/device/createExtensions';
import { startLogger } from '../../../dev/logger/startLogger';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { writeServerSecret } from '../../../src/services/credentials';
import refreshGlance from '../../../src/services/glance/refreshGlance';
import { removeServer } from '../../../src/store/slices/serversSlice';
import { buildServer } from '../../support/testDevice';
import { SERVER, launchWithWidgetCar } from './glanceHarness';

let app;
let logger;

const refreshWithAppClosed = () => refreshGlance({ ...app.device });

beforeEach(async () => {
  logger = await startLogger({ auth: 'basic', driveCount: 5 });
  logger.setStatus(1, { batteryLevel: 40 });
  logger.setCarState(1, 'charging');
  const server = buildServer(logger.url, { authMethod: 'basic' });
  app = await launchWithWidgetCar(server);
  await writeServerSecret(
    app.device.keychain,
    server,
    'credential',
    TEST_LOGINS.basic,
  );
});

afterEach(() => logger.close());

test('it publishes the glance and starts the activity with the app closed', async () => {
  await refreshWithAppClosed();
  expect(app.getExtensions()).toMatchObject({
    glance: { batteryLevel: 40 },
    activity: { batteryLevel: 40 },
  });
});

test('a later run ends the activity', async () => {
  await refreshWithAppClosed();
  logger.setCarState(1, 'complete');
  await refreshWithAppClosed();
  expect(app.getExtensions().activity).toBeNull();
});

test.each(['unauthorized', 'brokerDown', 'connectionReset'])(
  'the fault %s keeps the glance and the activity',
  async fault => {
    await refreshWithAppClosed();
    const expected = app.getExtensions();
    logger.updateSettings({ fault });
    await refreshWithAppClosed();
    expect(app.getExtensions()).toEqual(expected);
  },
);

test('it resolves when the saved settings are damaged', async () => {
  app.device.storage.items.set('owner/settings', '{');
  await expect(refreshWithAppClosed()).resolves.toBeUndefined();
});

test('it writes only its own record', async () => {
  const setMany = jest.spyOn(app.device.storage, 'setMany');
  await refreshWithAppClosed();
  expect(
    setMany.mock.calls.flatMap(([entries]) => Object.keys(entries)),
  ).toEqual(['glance/record']);
});

test('it joins the open app’s request', async () => {
  await Promise.all([app.service.refreshStatus(), refreshGlance(app.device)]);
  expect(logger.requests).toHaveLength(1);
});

test('it does not restore a server that was deleted during its request', async () => {
  let deletion;
  logger.setInterceptor((request, response, next) => {
    deletion = app.dispatchAction(removeServer(SERVER.id)).then(next);
  });
  await refreshGlance(app.device);
  await deletion;
  expect(app.getExtensions()).toEqual(EMPTY_EXTENSIONS);
});
