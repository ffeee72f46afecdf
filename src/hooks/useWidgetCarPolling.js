import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { isCredentialError } from '../api/errorKinds';
import {
  selectWidgetCar,
  selectWidgetServer,
} from '../store/slices/settingsSlice';
import useActiveCarQuery from './useActiveCarQuery';
import useConnection from './useConnection';
import useGlanceService from './useGlanceService';
import useIsForeground from './useIsForeground';
import useObservable from './useObservable';
import { POLL_INTERVAL_MS } from './usePolling';
import useSession from './useSession';

/** Polls the widget's car unless it is the active car, which has its own poll. */
export default function useWidgetCarPolling() {
  const service = useGlanceService();
  const server = useSelector(selectWidgetServer);
  const carId = useSelector(selectWidgetCar)?.id;
  const isOnActiveServer = useSession().server.id === server?.id;
  const activeCar = useActiveCarQuery();
  const isForeground = useIsForeground();
  const { hasNetwork } = useConnection();
  const hasCredentialError = useObservable(service.state, state =>
    isCredentialError(state.readError),
  );
  const needsOwnPoll = isOnActiveServer
    ? activeCar !== null && activeCar.id !== carId
    : server !== null;
  const isPolling =
    needsOwnPoll && isForeground && hasNetwork && !hasCredentialError;

  // `server` and `carId` are dependencies so that a change of either polls at once.
  useEffect(() => {
    if (!isPolling) {
      return undefined;
    }
    service.refreshStatus();
    const timer = setInterval(service.refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [service, isPolling, server, carId]);
}
