import { createContext, useContext } from 'react';

export const FormatterContext = createContext(null);

export default function useFormatter() {
  return useContext(FormatterContext);
}
