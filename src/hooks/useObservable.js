import { useSyncExternalStore } from 'react';

/** `select` must return a primitive or a value held in the state. */
export default function useObservable(observable, select = state => state) {
  return useSyncExternalStore(observable.subscribe, () =>
    select(observable.getState()),
  );
}
