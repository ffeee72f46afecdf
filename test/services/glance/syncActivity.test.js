import { updateSettings } from '../../../src/store/slices/settingsSlice';
import { HOUR_MS } from '../../../src/utils/time';
import {
  buildCarChoice,
  launchApp,
  launchWithWidgetCar,
} from './glanceHarness';

let app;

const getActivity = () => app.getExtensions().activity;
const setToggle = liveActivity =>
  app.dispatchAction(updateSettings({ liveActivity }));

beforeEach(async () => {
  app = await launchWithWidgetCar();
});

test('it starts when charging begins', async () => {
  await app.reportStatus('online');
  expect(getActivity()).toBeNull();
  await app.reportStatus('charging-ac');
  expect(getActivity().text.battery).toBe('60%');
});

test('it does not start while the toggle is off', async () => {
  await setToggle(false);
  await app.reportStatus('charging-ac');
  expect(getActivity()).toBeNull();
});

test('it does not start from a stale cached status', async () => {
  await app.reportStatus('charging-ac', { fetchedAt: Date.now() - HOUR_MS });
  expect(getActivity()).toBeNull();
});

test('a failed start is repeated with the next status', async () => {
  jest
    .spyOn(app.device.extensions, 'startActivity')
    .mockRejectedValueOnce(new Error('startActivity failed'));
  await app.reportStatus('charging-ac');
  await app.reportStatus('charging-ac');
  expect(getActivity()).not.toBeNull();
});

describe('while it shows', () => {
  beforeEach(() => app.reportStatus('charging-ac'));

  test('it follows the battery level', async () => {
    await app.reportStatus('charging-ac', { batteryLevel: 61 });
    expect(getActivity().text.battery).toBe('61%');
  });

  test.each(['charge-complete', 'charge-stopped', 'online'])(
    'it ends on the status %s',
    async name => {
      await app.reportStatus(name);
      expect(getActivity()).toBeNull();
    },
  );

  test('it ends when the toggle goes off', async () => {
    await setToggle(false);
    expect(getActivity()).toBeNull();
  });

  test('it ends when the owner chooses another widget car', async () => {
    await app.dispatchAction(buildCarChoice(2, 'Comet'));
    expect(getActivity()).toBeNull();
  });

  test('an idle second car does not end it', async () => {
    await app.reportStatus('online', { carId: 2 });
    expect(getActivity()).not.toBeNull();
  });

  test('a relaunch updates it and starts no second one', async () => {
    const startActivity = jest.spyOn(app.device.extensions, 'startActivity');
    app = await launchApp(app.device);
    await app.reportStatus('charging-ac', { batteryLevel: 61 });
    expect(getActivity().batteryLevel).toBe(61);
    expect(startActivity).not.toHaveBeenCalled();
  });
});

describe('after the owner dismissed it', () => {
  beforeEach(async () => {
    await app.reportStatus('charging-ac');
    await app.device.extensions.endActivity();
    app = await launchApp(app.device);
  });

  test('it does not return for the same charge', async () => {
    await app.reportStatus('charging-ac', { batteryLevel: 61 });
    expect(getActivity()).toBeNull();
  });

  test('it returns for the next charge', async () => {
    await app.reportStatus('charging-ac', { stateSince: Date.now() });
    expect(getActivity()).not.toBeNull();
  });

  test('it returns when the toggle goes off and on', async () => {
    await setToggle(false);
    await setToggle(true);
    expect(getActivity()).not.toBeNull();
  });
});
