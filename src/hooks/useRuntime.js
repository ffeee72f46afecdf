import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the result of createRuntime: `{ device, persistence, queryClient, sessions, store }`. */
export default function useRuntime() {
  return useContext(RuntimeContext);
}
