import PanelSkeleton from './PanelSkeleton';
import ServerErrorNotice from './ServerErrorNotice';

/** Replaces content while `query` has no data: its error, else a skeleton. */
export default function QueryFallback({ query, count = 2, height = 200 }) {
  return query.error ? (
    <ServerErrorNotice error={query.error} onRetry={query.refetch} />
  ) : (
    <PanelSkeleton count={count} height={height} />
  );
}
