import createObservable from '../../src/utils/createObservable';

/** An observable that is restored from localStorage and saved on each change. */
export default function createSavedState(storageKey, initialState) {
  const observable = createObservable({
    ...initialState,
    ...JSON.parse(localStorage.getItem(storageKey)),
  });
  observable.subscribe(state =>
    localStorage.setItem(storageKey, JSON.stringify(state)),
  );
  return observable;
}
