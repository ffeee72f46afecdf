import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { thinChargePoints } from '../analytics/thinning';
import useActiveCar from './useActiveCar';
import { getServerQueryKey } from './useCachedQuery';
import useCarStatus from './useCarStatus';
import usePolling from './usePolling';
import useSession from './useSession';

const selectIsCharging = status => status.state === 'charging';

/**
 * Follows the running charge while the calling screen is visible. `detail` is its
 * `{ row, points }`, null when none runs, and undefined until the server answers.
 * `isCharging` comes from the status, which can be ahead of the logger's record.
 */
export default function useCurrentCharge() {
  const session = useSession();
  const car = useActiveCar();
  const isFocused = useIsFocused();
  const isCharging = useCarStatus(car.id, selectIsCharging).data === true;

  async function fetchCurrentCharge({ client: queryClient, queryKey, signal }) {
    const { isSupported, detail } = await session.client.getCurrentCharge(
      car.id,
      { signal },
    );
    if (!detail && queryClient.getQueryData(queryKey)?.detail) {
      session.getHistory(car).syncRows();
    }
    return {
      isSupported,
      detail: detail && {
        row: detail.row,
        points: thinChargePoints(detail.points),
      },
    };
  }

  const { data, error, refetch } = useQuery({
    queryKey: [...getServerQueryKey(session), `${car.id}/currentCharge`],
    queryFn: fetchCurrentCharge,
  });
  const isSupported = data?.isSupported !== false;
  usePolling(
    refetch,
    isFocused && isSupported && (isCharging || Boolean(data?.detail)),
  );

  return { detail: data?.detail, isCharging, isSupported, error, refetch };
}
