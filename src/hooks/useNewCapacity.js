import { useDispatch, useSelector } from 'react-redux';
import {
  selectNewCapacity,
  setNewCapacity,
} from '../store/slices/statisticsSlice';
import useActiveCar from './useActiveCar';
import useSession from './useSession';

/** Like useState, for the active car's saved capacity when new (kWh, or null). */
export default function useNewCapacity() {
  const dispatch = useDispatch();
  const serverId = useSession().server.id;
  const carId = useActiveCar().id;
  return [
    useSelector(state => selectNewCapacity(state, serverId, carId)),
    capacityKwh => dispatch(setNewCapacity({ serverId, carId, capacityKwh })),
  ];
}
