import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  createCostWriter,
  probeCostAccess,
  saveCostToken,
} from '../services/chargeCost';
import { getServerQueryKey } from './useCachedQuery';
import useConnection from './useConnection';
import useCostPageUrl from './useCostPageUrl';
import useRuntime from './useRuntime';
import useSession from './useSession';

/**
 * The cost route for one finished charge: the result of probeCostAccess once it is known,
 * TeslaMate's `costPageUrl` or null, and `saveToken` and `saveCost`, which reject on failure.
 */
export default function useChargeCost({ carId, id }) {
  const session = useSession();
  const queryClient = useQueryClient();
  const { keychain } = useRuntime().device;
  const { isOffline } = useConnection();
  const context = useMemo(() => ({ session, keychain }), [session, keychain]);
  const charge = useMemo(() => ({ carId, id }), [carId, id]);
  const writeCost = useMemo(
    () => createCostWriter(context, charge),
    [context, charge],
  );

  const queryKey = [...getServerQueryKey(session), `${carId}/cost/${id}`];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => probeCostAccess(context, charge, signal),
    enabled: !isOffline,
  });
  const costPageUrl = useCostPageUrl(id);

  return {
    ...data,
    error,
    refetch,
    costPageUrl,

    async saveToken(token) {
      queryClient.setQueryData(
        queryKey,
        await saveCostToken(context, charge, token),
      );
    },

    async saveCost(change) {
      await writeCost(change);
      // A read that started before the write would restore the previous amount.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { ...data, amount: change.amount });
    },
  };
}
