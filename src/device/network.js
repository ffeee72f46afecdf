import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address; the app contacts only the owner's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  /** Calls `listener(hasNetwork)` now and on each change; returns the unsubscribe function. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
