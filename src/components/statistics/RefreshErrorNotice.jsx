import { isNoResponseError } from '../../api/errorKinds';
import ServerErrorNotice from '../common/ServerErrorNotice';

/** Says why the cached data of `query` was not updated, unless the offline badge already does. */
export default function RefreshErrorNotice({ query }) {
  return isNoResponseError(query.error) ? null : (
    <ServerErrorNotice error={query.error} onRetry={query.refetch} />
  );
}
