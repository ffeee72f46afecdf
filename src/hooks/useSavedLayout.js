import { useDispatch, useSelector } from 'react-redux';
import { saveLayout, selectSavedTiles } from '../store/slices/layoutsSlice';
import useSession from './useSession';

/** `savedTiles` is undefined until a layout has been saved for `carId` on the active server. */
export default function useSavedLayout(carId) {
  const dispatch = useDispatch();
  const serverId = useSession().server.id;
  return {
    savedTiles: useSelector(state => selectSavedTiles(state, serverId, carId)),
    saveTiles: tiles => dispatch(saveLayout({ serverId, carId, tiles })),
  };
}
