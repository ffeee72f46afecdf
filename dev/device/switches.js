import createObservable from '../../src/utils/createObservable';

const STORAGE_KEY = 'standIn.switches';

// The stand-in device's conditions. They survive a reload, as a phone's would a relaunch.
const switches = createObservable({
  isAirplaneMode: false,
  isDiskFull: false,
  isKeychainLocked: false,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
});

switches.subscribe(state =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
);

export const {
  getState: getSwitches,
  setState: setSwitches,
  subscribe: subscribeToSwitches,
} = switches;
