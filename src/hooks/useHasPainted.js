import { startTransition, useEffect, useState } from 'react';

/** Returns false for the first frame, so that expensive content does not delay it. */
export default function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setHasPainted(true)),
    );
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
