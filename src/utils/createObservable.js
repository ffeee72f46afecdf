/** Holds an immutable state object, in the shape useSyncExternalStore expects. */
export default function createObservable(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,

    setState(changes) {
      if (Object.keys(changes).some(key => changes[key] !== state[key])) {
        state = { ...state, ...changes };
        [...listeners].forEach(listener => listener(state));
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
