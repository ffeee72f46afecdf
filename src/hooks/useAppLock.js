import { createContext, useContext } from 'react';

export const AppLockContext = createContext(null);

/** Returns the result of createAppLock. */
export default function useAppLock() {
  return useContext(AppLockContext);
}
