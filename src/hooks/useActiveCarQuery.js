import { useSelector } from 'react-redux';
import { selectChosenCarId } from '../store/slices/serversSlice';
import useCars from './useCars';
import useSession from './useSession';

/** Returns the chosen car, else the first that has drives, else the first, else null. */
export default function useActiveCarQuery() {
  const { server } = useSession();
  const cars = useCars().cars ?? [];
  const chosenCarId = useSelector(state => selectChosenCarId(state, server.id));
  return (
    cars.find(car => car.id === chosenCarId) ??
    cars.find(car => car.driveCount > 0) ??
    cars[0] ??
    null
  );
}
