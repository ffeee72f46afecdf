import { useSelector } from 'react-redux';
import { selectCarLogbook } from '../store/slices/logbookSlice';
import useActiveCar from './useActiveCar';
import useSession from './useSession';

/** Returns `select(logbook)` for `carId`, so that a list row renders only when its own value changes. */
export function useLogbookValue(carId, select) {
  const serverId = useSession().server.id;
  return useSelector(state => select(selectCarLogbook(state, serverId, carId)));
}

/** Returns the owner's entries for the active car (see createCarLogbook). */
export default function useLogbook() {
  return useLogbookValue(useActiveCar().id, logbook => logbook);
}
