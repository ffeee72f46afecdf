import useConnection from '../../hooks/useConnection';
import { isConnectionOffline } from '../../services/serverSession';
import ServerErrorNotice from '../common/ServerErrorNotice';

/** Says why the cached data of `query` was not updated, unless the offline badge already does. */
export default function RefreshErrorNotice({ query }) {
  const { hasNetwork } = useConnection();
  return isConnectionOffline({ hasNetwork, error: query.error }) ? null : (
    <ServerErrorNotice error={query.error} onRetry={query.refetch} />
  );
}
