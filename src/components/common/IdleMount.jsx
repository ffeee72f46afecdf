import { startTransition, useEffect, useState } from 'react';

const MAX_DELAY_MS = 1000;

/** Mounts expensive content once the thread is idle, so that it does not delay what comes first. */
export default function IdleMount({ fallback = null, children }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const callbackId = requestIdleCallback(
      () => startTransition(() => setIsMounted(true)),
      { timeout: MAX_DELAY_MS },
    );
    return () => cancelIdleCallback(callbackId);
  }, []);
  return isMounted ? children : fallback;
}
