import useHistoryRows from './useHistoryRows';

/** Returns the cached row of `kind` that starts at `startAt`, or null. */
export default function useCachedRow(kind, startAt) {
  const { data } = useHistoryRows({
    range: { from: startAt, to: startAt + 1 },
    kinds: [kind],
    isCacheOnly: true,
  });
  return data?.[kind][0] ?? null;
}
