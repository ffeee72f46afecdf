import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { appendTracePoint } from '../analytics/consumptionTrace';
import useSession from './useSession';

/**
 * Returns the recent consumption points of the current drive. They are held in the
 * query cache, because a tile remounts when the grid changes its column count.
 */
export default function useConsumptionTrace(status) {
  const queryClient = useQueryClient();
  const sessionKey = useSession().key;
  const queryKey = useMemo(
    () => [sessionKey, 'consumptionTrace', status.carId],
    [sessionKey, status.carId],
  );

  useEffect(() => {
    queryClient.setQueryData(queryKey, (points = []) =>
      appendTracePoint(points, status, Date.now()),
    );
  }, [queryClient, queryKey, status]);

  return useQuery({ queryKey, queryFn: skipToken, initialData: [] }).data;
}
