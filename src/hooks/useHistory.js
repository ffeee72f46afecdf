import useActiveCar from './useActiveCar';
import useSession from './useSession';

/** Returns the active car's history service (see createCarHistory). */
export default function useHistory() {
  return useSession().getHistory(useActiveCar());
}
