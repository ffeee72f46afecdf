import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import useFormatter from '../../hooks/useFormatter';
import useSyncStatus from '../../hooks/useSyncStatus';
import Notice from '../common/Notice';

/** Names the dates that `rowsQuery` (from useInsightRows) lacks, and offers to fetch them when online. */
export default function OlderDrivesNotice({ rowsQuery }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { isOffline } = useConnection();
  const { isComplete } = useSyncStatus();
  const { missingRanges } = rowsQuery.data;

  // SyncNotice covers the months that the sync has yet to read.
  if (missingRanges.length === 0 || !isComplete) {
    return null;
  }
  if (rowsQuery.isLoadingOlderDrives) {
    return <Notice title={t('statistics.olderDrives.loading')} />;
  }
  const includeAction = {
    label: t('statistics.olderDrives.include'),
    onPress: rowsQuery.loadOlderDrives,
  };
  const hasFailed = rowsQuery.hasRequestedOlderDrives;
  return (
    <Notice
      tone={hasFailed ? 'warning' : 'info'}
      title={hasFailed ? t('statistics.olderDrives.failed') : null}
      message={t('statistics.olderDrives.excluded', {
        dates: missingRanges.map(formatDateRange).join('; '),
      })}
      actions={isOffline ? [] : [includeAction]}
    />
  );
}
