import { useState } from 'react';
import createObservable from '../utils/createObservable';

/**
 * Returns an observable `{ x }` to share between charts and a map. It is held
 * outside React state, so moving it renders only its subscribers.
 */
export default function useChartCursor() {
  const [cursor] = useState(() => createObservable({ x: null }));
  return cursor;
}
