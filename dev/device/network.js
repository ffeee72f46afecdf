import { getSwitches, subscribeToSwitches } from './switches';

const BROWSER_EVENTS = ['online', 'offline'];

export default {
  subscribe(listener) {
    const notifyListener = () =>
      listener(navigator.onLine && !getSwitches().isAirplaneMode);
    const unsubscribeFromSwitches = subscribeToSwitches(notifyListener);
    BROWSER_EVENTS.forEach(name =>
      window.addEventListener(name, notifyListener),
    );
    notifyListener();
    return () => {
      unsubscribeFromSwitches();
      BROWSER_EVENTS.forEach(name =>
        window.removeEventListener(name, notifyListener),
      );
    };
  },
};
