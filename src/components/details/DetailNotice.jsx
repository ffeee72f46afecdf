import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import Notice from '../common/Notice';
import ServerErrorNotice from '../common/ServerErrorNotice';

/** Says why a detail has no points, or could not be refreshed. */
export default function DetailNotice({ points, error, emptyMessage, onRetry }) {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  if (error && !isOffline) {
    return <ServerErrorNotice error={error} onRetry={onRetry} />;
  }
  if (error && !points) {
    return (
      <Notice
        title={t('details.notCached.title')}
        message={t('details.notCached.message')}
        actions={[{ label: t('common.retry'), onPress: () => onRetry() }]}
      />
    );
  }
  return points?.length === 0 ? <Notice message={emptyMessage} /> : null;
}
