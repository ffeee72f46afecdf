import { Linking } from 'react-native';

export default {
  /** Resolves with the URL that launched the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),

  /** Calls `listener(url)` for each URL opened later; returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
