const MAX_DELAY_MS = 1000;

/**
 * Calls `runTask` when the thread is idle, or after MAX_DELAY_MS. Returns a function
 * that cancels it. React Native 0.86 ignores requestIdleCallback's own `timeout`.
 */
export default function scheduleIdleTask(runTask) {
  const callbackId = requestIdleCallback(runOnce);
  const timer = setTimeout(runOnce, MAX_DELAY_MS);

  function cancelTask() {
    cancelIdleCallback(callbackId);
    clearTimeout(timer);
  }

  function runOnce() {
    cancelTask();
    runTask();
  }

  return cancelTask;
}
