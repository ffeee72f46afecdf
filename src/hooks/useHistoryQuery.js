import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import useActiveCar from './useActiveCar';
import useSession from './useSession';

export const getHistoryQueryKey = (session, carId) => [
  session.key,
  'history',
  carId,
];

/**
 * Runs `read(history, { signal })` as a query, again whenever rows that start in
 * `range` change or the connection returns. Other options go to useQuery.
 */
export default function useHistoryQuery({ key, range = {}, read, ...options }) {
  const session = useSession();
  const car = useActiveCar();
  const { isFocused } = useNavigation();
  return useQuery({
    queryKey: [...getHistoryQueryKey(session, car.id), ...key, range],
    queryFn: ({ signal }) => read(session.getHistory(car), { signal }),
    meta: { getRange: () => range, isFocused },
    staleTime: Infinity,
    ...options,
  });
}
