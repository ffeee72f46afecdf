import { isNoResponseError } from '../../api/errorKinds';
import useConnection from '../../hooks/useConnection';
import ServerErrorNotice from '../common/ServerErrorNotice';

/** Says why the cached data of `query` was not updated, unless the offline badge already does. */
export default function RefreshErrorNotice({ query }) {
  const { hasNetwork } = useConnection();
  return !hasNetwork || isNoResponseError(query.error) ? null : (
    <ServerErrorNotice error={query.error} onRetry={query.refetch} />
  );
}
