import { EMPTY_EXTENSIONS } from '../../../dev/device/createExtensions';
import { writeServerSecret } from '../../../src/services/credentials';
import {
  putServer,
  removeServer,
} from '../../../src/store/slices/serversSlice';
import { updateSettings } from '../../../src/store/slices/settingsSlice';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time';
import { buildServer } from '../../support/testDevice';
import {
  SERVER,
  buildCarChoice,
  buildStatus,
  launchApp,
  launchWithWidgetCar,
} from './glanceHarness';

let app;

const getGlance = () => app.getExtensions().glance;

async function saveToken(secret) {
  const server = { ...SERVER, authMethod: 'bearer' };
  await writeServerSecret(app.device.keychain, server, 'credential', {
    secret,
  });
  await app.dispatchAction(putServer(server));
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchWithWidgetCar();
  await app.reportStatus('online');
});

afterEach(() => jest.useRealTimers());

describe('publishing', () => {
  test('a changed figure is published at once', async () => {
    await app.reportStatus('online', { batteryLevel: 79 });
    expect(getGlance().text.battery).toBe('79%');
  });

  test('a changed unit is published without a new status', async () => {
    await app.dispatchAction(updateSettings({ distanceUnit: 'mi' }));
    expect(getGlance().text.range).toBe('228 mi');
  });

  test('a changed device locale renews the background request', async () => {
    const enableRefresh = jest.spyOn(
      app.device.extensions,
      'enableBackgroundRefresh',
    );
    app.device.locale = { ...app.device.locale, languageTags: ['de-DE'] };
    await app.dispatchAction(updateSettings({}));
    expect(enableRefresh).toHaveBeenCalledTimes(1);
  });

  test('an unchanged status is published once a minute', async () => {
    const firstReadAt = getGlance().readAt;
    jest.advanceTimersByTime(MINUTE_MS - 1);
    await app.reportStatus('online');
    expect(getGlance().readAt).toBe(firstReadAt);

    jest.advanceTimersByTime(1);
    await app.reportStatus('online');
    expect(getGlance().readAt).toBe(firstReadAt + MINUTE_MS);
  });

  test('an older cached status does not replace the glance after a relaunch', async () => {
    app = await launchApp(app.device);
    await app.reportStatus('online', {
      batteryLevel: 10,
      fetchedAt: Date.now() - HOUR_MS,
    });
    expect(getGlance().batteryLevel).toBe(80);
  });

  test('setting the clock back does not freeze the glance', async () => {
    jest.setSystemTime(Date.now() - HOUR_MS);
    await app.reportStatus('online', { batteryLevel: 79 });
    expect(getGlance().batteryLevel).toBe(79);
  });

  test('the same car id on another server is ignored', async () => {
    await app.service.reportStatus('server-2', buildStatus('charging-ac'));
    expect(getGlance().chargingState).toBe('disconnected');
  });
});

describe('changes of car and server', () => {
  test('another car clears the glance and replaces the request before it has a status', async () => {
    await app.dispatchAction(buildCarChoice(2, 'Comet'));
    expect(app.getExtensions()).toMatchObject({
      glance: null,
      refreshRequest: {
        url: 'https://garage.example/api/v1/cars/2/status',
        template: { carName: 'Comet' },
      },
    });
  });

  test('deleting the server clears every extension', async () => {
    await app.reportStatus('charging-ac');
    await app.dispatchAction(removeServer(SERVER.id));
    expect(app.getExtensions()).toEqual(EMPTY_EXTENSIONS);
  });

  test('deleting the server leaves nothing of it in storage', async () => {
    await app.dispatchAction(removeServer(SERVER.id));
    expect([...app.device.storage.items].join()).not.toContain(SERVER.id);
  });

  test('a new address updates the request', async () => {
    await app.dispatchAction(
      putServer(buildServer('https://cabin.example/car')),
    );
    expect(app.getExtensions().refreshRequest.url).toBe(
      'https://cabin.example/car/api/v1/cars/1/status',
    );
  });

  test('new credentials update the request', async () => {
    await saveToken('first-token');
    await saveToken('second-token');
    expect(app.getExtensions().refreshRequest.headers).toEqual({
      Authorization: 'Bearer second-token',
    });
  });

  test('no secret is in the glance, the activity or storage', async () => {
    await saveToken('secret-token');
    await app.reportStatus('charging-ac');
    const { glance, activity } = app.getExtensions();
    expect(activity).not.toBeNull();
    expect(
      JSON.stringify([glance, activity, ...app.device.storage.items]),
    ).not.toContain('secret-token');
  });
});

describe('failures', () => {
  test('a failed publication is reported, then repeated with the next status', async () => {
    const error = new Error('publishGlance failed');
    jest
      .spyOn(app.device.extensions, 'publishGlance')
      .mockRejectedValueOnce(error);
    await app.reportStatus('online', { batteryLevel: 79 });
    expect(app.service.state.getState().syncError).toBe(error);

    await app.reportStatus('online', { batteryLevel: 79 });
    expect(getGlance().batteryLevel).toBe(79);
  });

  test('a full disk does not stop publishing', async () => {
    jest
      .spyOn(app.device.storage, 'setMany')
      .mockRejectedValue(new Error('ENOSPC'));
    await app.reportStatus('online', { batteryLevel: 79 });
    await app.reportStatus('online', { batteryLevel: 78 });
    expect(getGlance().batteryLevel).toBe(78);
  });
});
