import { useEffect, useLayoutEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import useActiveCarQuery from '../../hooks/useActiveCarQuery';
import useCars from '../../hooks/useCars';
import useCarStatus from '../../hooks/useCarStatus';
import useGlanceService from '../../hooks/useGlanceService';
import useSession from '../../hooks/useSession';
import useWidgetCarPolling from '../../hooks/useWidgetCarPolling';
import {
  reconcileWidgetCar,
  selectWidgetCar,
} from '../../store/slices/settingsSlice';

function ActiveCarReporter({ car }) {
  const dispatch = useDispatch();
  const service = useGlanceService();
  const serverId = useSession().server.id;
  const widgetCar = useSelector(selectWidgetCar);
  const { cars } = useCars();
  const { data: status } = useCarStatus(car.id);
  const isWidgetCar =
    widgetCar?.serverId === serverId && widgetCar.id === car.id;

  useEffect(() => {
    dispatch(reconcileWidgetCar({ serverId, cars, defaultCar: car }));
  }, [dispatch, serverId, cars, car]);

  useEffect(() => {
    if (isWidgetCar && status) {
      service.reportStatus(serverId, status);
    }
  }, [service, serverId, status, isWidgetCar]);

  return null;
}

function SessionReporter() {
  const car = useActiveCarQuery();
  useWidgetCarPolling();
  return car && <ActiveCarReporter key={car.id} car={car} />;
}

/** Keeps the widgets, the live activity and the watch current on every screen. */
export default function GlanceUpdates() {
  const store = useStore();
  const service = useGlanceService();
  const session = useSession();

  // A layout effect, so that the service has its settings before the children report.
  useLayoutEffect(() => {
    const applySettings = () => service.applySettings(store.getState());
    applySettings();
    return store.subscribe(applySettings);
  }, [service, store]);

  return session && <SessionReporter key={session.key} />;
}
