import { configureStore } from '@reduxjs/toolkit';
import createAppLock from '../../../src/services/lock/appLock';
import settingsSlice, {
  updateSettings,
} from '../../../src/store/slices/settingsSlice';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time';

let biometrics;
let system;
let store;
let lock;
let elapsedMs;

const getStatus = () => lock.state.getState().status;
const isLockEnabled = () => store.getState().settings.biometricLock;

async function launchApp({ biometricLock = true } = {}) {
  store = configureStore({ reducer: { settings: settingsSlice.reducer } });
  store.dispatch(updateSettings({ biometricLock }));
  lock = createAppLock({ device: { biometrics, system }, store, labels: {} });
  await lock.setForeground(true);
}

async function leaveAndReturn(awayMs) {
  await lock.setForeground(false);
  elapsedMs += awayMs;
  await lock.setForeground(true);
}

beforeEach(() => {
  elapsedMs = 0;
  biometrics = {
    isAvailable: jest.fn(async () => true),
    confirmIdentity: jest.fn(async () => true),
  };
  system = {
    getElapsedRealtime: jest.fn(async () => elapsedMs),
    isDeviceSecure: jest.fn(async () => true),
    confirmDeviceCredential: jest.fn(async () => true),
  };
});

afterEach(() => jest.useRealTimers());

describe('at launch', () => {
  test('a confirmed prompt unlocks', async () => {
    await launchApp();
    expect(biometrics.confirmIdentity).toHaveBeenCalledTimes(1);
    expect(getStatus()).toBe('unlocked');
  });

  test('a cancelled prompt leaves it locked', async () => {
    biometrics.confirmIdentity.mockResolvedValue(false);
    await launchApp();
    expect(getStatus()).toBe('locked');
  });

  test('a device without biometrics asks for the passcode', async () => {
    biometrics.isAvailable.mockResolvedValue(false);
    await launchApp();
    expect(system.confirmDeviceCredential).toHaveBeenCalledTimes(1);
  });

  test('a sensor lockout asks for the passcode', async () => {
    biometrics.confirmIdentity.mockRejectedValue(new Error('ERROR_LOCKOUT'));
    await launchApp();
    expect(system.confirmDeviceCredential).toHaveBeenCalledTimes(1);
  });

  test.each([
    [true, 'unlocked'],
    [false, 'locked'],
  ])(
    'the return from a passcode screen that answered %s does not ask again',
    async (isConfirmed, expectedStatus) => {
      biometrics.isAvailable.mockResolvedValue(false);
      // Android delivers the result before the app is in the foreground again.
      system.confirmDeviceCredential.mockImplementation(async () => {
        await lock.setForeground(false);
        elapsedMs += HOUR_MS;
        return isConfirmed;
      });
      await launchApp();
      await lock.setForeground(true);
      expect(system.confirmDeviceCredential).toHaveBeenCalledTimes(1);
      expect(getStatus()).toBe(expectedStatus);
    },
  );

  test('a device whose passcode was removed opens without a prompt', async () => {
    system.isDeviceSecure.mockResolvedValue(false);
    await launchApp();
    expect(biometrics.confirmIdentity).not.toHaveBeenCalled();
    expect(getStatus()).toBe('unlocked');
  });

  test('a native error leaves it locked and is reported', async () => {
    const error = new Error('isDeviceSecure failed');
    system.isDeviceSecure.mockRejectedValue(error);
    await launchApp();
    expect(lock.state.getState()).toMatchObject({ status: 'locked', error });
  });
});

describe('on return', () => {
  beforeEach(async () => {
    await launchApp();
    biometrics.confirmIdentity.mockResolvedValue(false);
  });

  test.each([
    [5 * MINUTE_MS - 1, 'unlocked'],
    [5 * MINUTE_MS, 'locked'],
  ])('after %i ms it is %s', async (awayMs, expectedStatus) => {
    await leaveAndReturn(awayMs);
    expect(getStatus()).toBe(expectedStatus);
  });

  test('it stays covered until the clock has answered', async () => {
    await lock.setForeground(false);
    const check = lock.setForeground(true);
    expect(getStatus()).toBe('covered');
    await check;
  });

  test('setting the date back does not avoid the lock', async () => {
    await lock.setForeground(false);
    elapsedMs += HOUR_MS;
    jest.useFakeTimers({ now: Date.now() - HOUR_MS });
    await lock.setForeground(true);
    expect(getStatus()).toBe('locked');
  });

  test('leaving again during the check does not restart the timeout', async () => {
    await lock.setForeground(false);
    elapsedMs += HOUR_MS;
    await Promise.all([lock.setForeground(true), lock.setForeground(false)]);
    await lock.setForeground(true);
    expect(getStatus()).toBe('locked');
  });

  test('a failed clock counts as a timeout', async () => {
    system.getElapsedRealtime.mockRejectedValue(
      new Error('getElapsedRealtime failed'),
    );
    await leaveAndReturn(0);
    expect(getStatus()).toBe('locked');
  });
});

describe('the setting', () => {
  test('while it is off, nothing asks', async () => {
    await launchApp({ biometricLock: false });
    await leaveAndReturn(HOUR_MS);
    expect(biometrics.confirmIdentity).not.toHaveBeenCalled();
    expect(getStatus()).toBe('unlocked');
  });

  test.each([true, false])(
    'a confirmed prompt changes it from %s',
    async biometricLock => {
      await launchApp({ biometricLock });
      await lock.setEnabled(!biometricLock);
      expect(isLockEnabled()).toBe(!biometricLock);
    },
  );

  test.each([true, false])(
    'a cancelled prompt leaves it %s',
    async biometricLock => {
      await launchApp({ biometricLock });
      biometrics.confirmIdentity.mockResolvedValue(false);
      await lock.setEnabled(!biometricLock);
      expect(isLockEnabled()).toBe(biometricLock);
    },
  );
});
