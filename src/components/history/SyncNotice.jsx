import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import useHistory from '../../hooks/useHistory';
import useSyncStatus from '../../hooks/useSyncStatus';
import { isConnectionOffline } from '../../services/serverSession';
import Notice from '../common/Notice';
import ServerErrorNotice from '../common/ServerErrorNotice';
import SyncProgress from './SyncProgress';

/** Says when the history on screen is not final: syncing, failed, partial or unreadable. */
export default function SyncNotice({ kinds = ['drives', 'charges'] }) {
  const { t } = useTranslation();
  const history = useHistory();
  const { hasNetwork } = useConnection();
  const {
    isSyncing,
    isRepairing,
    isComplete,
    hasPendingMonths,
    error,
    unreadableCounts,
  } = useSyncStatus();
  const isReadingHistory = isSyncing && (hasPendingMonths || !isComplete);
  const isOffline = isConnectionOffline({ hasNetwork, error });
  // With a complete cache, the offline badge says all there is to say.
  const isErrorShown = !isReadingHistory && !(isComplete && isOffline);
  const progressTitle = t(
    isComplete ? 'history.sync.checking' : 'history.sync.reading',
  );
  const partialMessage = t(
    isRepairing ? 'history.sync.repairing' : 'history.sync.partial',
  );

  return (
    <>
      {isErrorShown && (
        <ServerErrorNotice error={error} onRetry={history.syncRows} />
      )}
      {isReadingHistory && (
        <Notice title={progressTitle} message={!isComplete && partialMessage}>
          <SyncProgress label={progressTitle} />
        </Notice>
      )}
      {!isSyncing && isComplete === false && (
        <Notice
          tone="warning"
          title={t('history.sync.incomplete')}
          message={partialMessage}
        />
      )}
      {kinds
        .filter(kind => unreadableCounts[kind] > 0)
        .map(kind => (
          <Notice
            key={kind}
            tone="warning"
            title={t(`history.${kind}.unreadable`, {
              count: unreadableCounts[kind],
            })}
            message={t('history.sync.unreadableAdvice')}
          />
        ))}
    </>
  );
}
