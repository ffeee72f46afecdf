import { createContext, useContext, useEffect } from 'react';

/** Its value, `setIsFormOpen`, tells a container not to unmount the form inside it. */
export const FormPresenceContext = createContext(null);

/** Reports the calling form to the nearest FormPresenceContext while it is mounted. */
export default function useFormPresence() {
  const setIsFormOpen = useContext(FormPresenceContext);
  useEffect(() => {
    setIsFormOpen?.(true);
    return () => setIsFormOpen?.(false);
  }, [setIsFormOpen]);
}
