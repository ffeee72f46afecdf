import { ActiveCarContext } from '../../hooks/useActiveCar';
import useActiveCarQuery from '../../hooks/useActiveCarQuery';

/** Subscribes to the car list once, for the many components that need the active car. */
export default function ActiveCarProvider({ children }) {
  return (
    <ActiveCarContext value={useActiveCarQuery()}>{children}</ActiveCarContext>
  );
}
