import { MINUTE_MS } from '../../src/utils/time';

let simulatedAwayMs = 0;

/** react-native-web derives AppState from the document's visibility. */
function setVisibilityState(value) {
  Object.defineProperty(document, 'visibilityState', {
    value,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  // Resolves in a later task, after the app has handled the change.
  return new Promise(resolve => setTimeout(resolve));
}

export const getElapsedRealtime = () => performance.now() + simulatedAwayMs;

export const leaveApp = () => setVisibilityState('hidden');

/** Adds `minutesAway` to the monotonic clock only, not to the date. */
export function returnToApp(minutesAway = 0) {
  simulatedAwayMs += minutesAway * MINUTE_MS;
  return setVisibilityState('visible');
}
