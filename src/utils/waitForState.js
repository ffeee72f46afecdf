/** Resolves once the state of `observable` (see createObservable) satisfies `isMatch`. */
export default function waitForState(observable, isMatch) {
  return new Promise(resolve => {
    function resolveOnMatch(state) {
      if (isMatch(state)) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = observable.subscribe(resolveOnMatch);
    resolveOnMatch(observable.getState());
  });
}
