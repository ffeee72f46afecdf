import { useDispatch } from 'react-redux';
import useActiveCar from './useActiveCar';
import useSession from './useSession';

/** Returns `dispatchForCar(createAction, payload)`, which adds the active `serverId` and `carId` to `payload`. */
export default function useLogbookDispatch() {
  const dispatch = useDispatch();
  const serverId = useSession().server.id;
  const carId = useActiveCar().id;
  return (createAction, payload) =>
    dispatch(createAction({ ...payload, serverId, carId }));
}
