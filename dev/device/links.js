const listeners = new Set();

/** Delivers `url` to the running app. */
export const openUrl = url => listeners.forEach(listener => listener(url));

export default {
  /** `/?link=<url>` launches the app with a link. */
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
