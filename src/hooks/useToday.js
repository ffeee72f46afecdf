import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getDayKey } from '../utils/calendar';
import { MINUTE_MS } from '../utils/time';

/** Fires on each full minute, not only at midnight, to follow clock and time zone changes. */
function subscribeToClock(listener) {
  let timer;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the key of the current local day, and renders only when it changes. */
export default function useToday() {
  return useSyncExternalStore(subscribeToClock, () => getDayKey(Date.now()));
}
