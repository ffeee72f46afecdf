import { createContext, useContext } from 'react';

export const ActiveCarContext = createContext(null);

/** Returns the car that the screens show, or null. */
export default function useActiveCar() {
  return useContext(ActiveCarContext);
}
