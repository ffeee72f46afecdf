import { useEffect } from 'react';
import { isCredentialError } from '../api/errorKinds';
import { SECOND_MS } from '../utils/time';
import useConnection from './useConnection';
import useIsForeground from './useIsForeground';

export const POLL_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Calls a query's `refetch` every 10 s from start to start; refetchInterval would
 * count from each response. It pauses in the background, and after a credential
 * error so that a proxy does not lock the account.
 */
export default function usePolling(refetch, isEnabled = true) {
  const isForeground = useIsForeground();
  const { error, hasNetwork } = useConnection();
  const isPolling =
    isEnabled && isForeground && hasNetwork && !isCredentialError(error);

  useEffect(() => {
    if (!isPolling) {
      return undefined;
    }
    // Without cancelRefetch, a poll joins the request in flight.
    const pollOnce = () => refetch({ cancelRefetch: false });
    pollOnce();
    const timer = setInterval(pollOnce, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling, refetch]);
}
