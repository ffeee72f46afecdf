import { useMemo } from 'react';
import { summarizeIndex } from '../services/history/historyIndex';
import useHistory from './useHistory';
import useObservable from './useObservable';

/** Returns `{ lifetime, months }` from the index alone, or null while it loads. */
export default function useHistorySummary() {
  const months = useObservable(
    useHistory().viewState,
    state => state.index?.months,
  );
  return useMemo(() => (months ? summarizeIndex({ months }) : null), [months]);
}
