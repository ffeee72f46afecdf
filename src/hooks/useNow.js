import { useEffect, useState } from 'react';
import useIsForeground from './useIsForeground';

/** Returns `select(Date.now())`, evaluated every `intervalMs` while in the foreground. */
export default function useNow(intervalMs, select = Number) {
  const isForeground = useIsForeground();
  const [value, setValue] = useState(() => select(Date.now()));

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const updateValue = () => setValue(select(Date.now()));
    updateValue();
    const timer = setInterval(updateValue, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground, select]);

  return value;
}
