import {
  selectSettings,
  updateSettings,
} from '../../store/slices/settingsSlice';
import createObservable from '../../utils/createObservable';
import { MINUTE_MS } from '../../utils/time';
import waitForState from '../../utils/waitForState';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * `state.status` is 'unlocked', 'locked', or 'covered' from leaving the app until
 * the time away is known. `labels` is `{ prompt, cancelLabel, passcodeLabel }`.
 */
export default function createAppLock({ device, store, labels }) {
  const { biometrics, system } = device;
  const isEnabled = () => selectSettings(store.getState()).biometricLock;
  const state = createObservable({
    status: isEnabled() ? 'covered' : 'unlocked',
    hasBeenUnlocked: !isEnabled(),
    error: null,
  });
  let isForeground = false;
  // A promise of the monotonic time at which the app was left; null at launch.
  let backgroundTime = null;

  /** Resolves with null when the clock fails, which counts as a timeout. */
  const readClock = () => system.getElapsedRealtime().catch(() => null);

  function coverApp() {
    backgroundTime = readClock();
    state.setState({ status: 'covered' });
  }

  function revealApp() {
    state.setState({ status: 'unlocked', hasBeenUnlocked: true });
    // A prompt can succeed while the app is in the background.
    if (!isForeground && isEnabled()) {
      coverApp();
    }
  }

  const confirmPasscode = () => system.confirmDeviceCredential(labels.prompt);

  async function confirmIdentity() {
    if (!(await biometrics.isAvailable())) {
      return confirmPasscode();
    }
    // The prompt rejects on a sensor lockout, and also when the owner leaves the app.
    return biometrics
      .confirmIdentity(labels)
      .catch(() => isForeground && confirmPasscode());
  }

  /** A device whose passcode was removed cannot confirm anything, so it opens. */
  async function unlockWith(confirmOwner) {
    state.setState({ error: null });
    try {
      if (!(await system.isDeviceSecure()) || (await confirmOwner())) {
        revealApp();
      }
    } catch (error) {
      state.setState({ error });
    }
  }

  async function checkTimeout() {
    const checkedTime = backgroundTime;
    const [leftAt, now] = await Promise.all([checkedTime, readClock()]);
    const isSuperseded =
      !isForeground ||
      checkedTime !== backgroundTime ||
      state.getState().status !== 'covered';
    if (isSuperseded) {
      return;
    }
    if (leftAt !== null && now !== null && now - leftAt < LOCK_TIMEOUT_MS) {
      revealApp();
    } else {
      state.setState({ status: 'locked' });
      await unlockWith(confirmIdentity);
    }
  }

  return {
    state,
    unlockApp: () => unlockWith(confirmIdentity),
    unlockWithPasscode: () => unlockWith(confirmPasscode),

    waitUntilUnlocked: () =>
      waitForState(state, ({ status }) => status === 'unlocked'),

    /**
     * A return to a locked app does not prompt: Android's passcode screen
     * backgrounds the app, so cancelling it would otherwise open it again.
     */
    async setForeground(value) {
      isForeground = value;
      const { status } = state.getState();
      if (isForeground && status === 'covered') {
        await checkTimeout();
      } else if (!isForeground && status === 'unlocked' && isEnabled()) {
        coverApp();
      }
    },

    /** Resolves with 'changed', 'cancelled' or 'noPasscode'. */
    async setEnabled(biometricLock) {
      const isSecure = await system.isDeviceSecure();
      if (biometricLock && !isSecure) {
        return 'noPasscode';
      }
      if (isSecure && !(await confirmIdentity())) {
        return 'cancelled';
      }
      store.dispatch(updateSettings({ biometricLock }));
      revealApp();
      return 'changed';
    },
  };
}
