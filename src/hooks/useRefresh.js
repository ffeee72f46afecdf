import { useMutation, useQueryClient } from '@tanstack/react-query';
import useActiveCar from './useActiveCar';
import { getServerQueryKey } from './useCachedQuery';
import useSession from './useSession';

/** Returns `{ refresh, isRefreshing }` for pull to refresh and its button. */
export default function useRefresh({ isFullRead = false } = {}) {
  const session = useSession();
  const car = useActiveCar();
  const queryClient = useQueryClient();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () =>
      Promise.all([
        queryClient.refetchQueries({
          queryKey: getServerQueryKey(session),
          type: 'active',
        }),
        car && session.getHistory(car).syncRows({ isFullRead }),
      ]),
  });
  return { refresh: () => mutateAsync(), isRefreshing: isPending };
}
