import createSavedState from './createSavedState';

// The stand-in device's conditions. They survive a reload, as a phone's would a relaunch.
const switches = createSavedState('standIn.switches', {
  isAirplaneMode: false,
  isDiskFull: false,
  isKeychainLocked: false,
  hasPasscode: true,
  hasBiometrics: true,
  isUnlockCancelled: false,
  isActivityAllowed: true,
});

export const {
  getState: getSwitches,
  setState: setSwitches,
  subscribe: subscribeToSwitches,
} = switches;
