import { startTransition, useEffect, useState } from 'react';
import scheduleIdleTask from '../../utils/scheduleIdleTask';

/** Mounts expensive content once the thread is idle, so that it does not delay what comes first. */
export default function IdleMount({ fallback = null, children }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(
    () => scheduleIdleTask(() => startTransition(() => setIsMounted(true))),
    [],
  );
  return isMounted ? children : fallback;
}
