/**
 * Runs in the page. Passes each Redux state, query key, query or mutation error
 * and glance to `window.recordAuditedText(source, text)`. The runtime is found
 * in React's fiber tree, so that the app needs no hook for tests.
 */
function installStateProbe() {
  const recordedTexts = new Set();

  function recordValue(source, value) {
    const text = JSON.stringify([source, value], (_, item) =>
      item instanceof Error ? { ...item, stack: item.stack } : item,
    );
    if (!recordedTexts.has(text)) {
      recordedTexts.add(text);
      window.recordAuditedText(source, text);
    }
  }

  function findRuntime(fiber) {
    if (!fiber) {
      return null;
    }
    const value = fiber.memoizedProps?.value;
    return value?.store && value.queryClient
      ? value
      : (findRuntime(fiber.child) ?? findRuntime(fiber.sibling));
  }

  function getRootFiber() {
    const container = Object.entries(
      document.getElementById('root') ?? {},
    ).find(([key]) => key.startsWith('__reactContainer$'));
    return container?.[1].stateNode.current;
  }

  function recordStates(source, observable) {
    const recordState = () => recordValue(source, observable.getState());
    recordState();
    observable.subscribe(recordState);
  }

  function recordQuery({ queryKey, state }) {
    recordValue('queryKeys', queryKey);
    recordValue('queryErrors', state.error);
  }

  function subscribeToRuntime({ store, queryClient }) {
    recordStates('reduxStates', store);
    recordStates('glances', window.standIn.device.extensions.state);
    queryClient.getQueryCache().getAll().forEach(recordQuery);
    queryClient.getQueryCache().subscribe(({ query }) => recordQuery(query));
    queryClient
      .getMutationCache()
      .subscribe(({ mutation }) =>
        recordValue('queryErrors', mutation?.state.error),
      );
  }

  new MutationObserver((_, observer) => {
    const runtime = findRuntime(getRootFiber());
    if (runtime) {
      observer.disconnect();
      subscribeToRuntime(runtime);
    }
  }).observe(document, { childList: true, subtree: true });
}

module.exports = { installStateProbe };
