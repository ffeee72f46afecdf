import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import findPlaceUpdates from '../services/logbook/findPlaceUpdates';
import { applyPlaceUpdates } from '../store/slices/logbookSlice';
import { useLogbookValue } from './useLogbook';
import useObservable from './useObservable';
import useSession from './useSession';

/** Keeps the rules and prices of `car` on their places when the server renames those. */
export default function usePlaceRenames(car) {
  const dispatch = useDispatch();
  const session = useSession();
  const serverId = session.server.id;
  const carId = car.id;
  const history = session.getHistory(car);
  const rules = useLogbookValue(carId, logbook => logbook.rules);
  const prices = useLogbookValue(carId, logbook => logbook.prices);
  const syncedAt = useObservable(history.state, state => state.index?.syncedAt);

  useEffect(() => {
    let isCurrent = true;
    if (syncedAt) {
      findPlaceUpdates(history, { rules, prices }).then(updates => {
        if (isCurrent && updates.length > 0) {
          dispatch(applyPlaceUpdates({ serverId, carId, updates }));
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, history, serverId, carId, rules, prices, syncedAt]);
}
