import { useTranslation } from 'react-i18next';
import useSyncStatus from '../../hooks/useSyncStatus';
import Typography from '../common/Typography';

/** Marks a figure as partial while rows of `kinds` are unread or unreadable. */
export default function PartialLabel({ kinds = ['drives', 'charges'] }) {
  const { t } = useTranslation();
  const { isComplete, unreadableCounts } = useSyncStatus();
  if (isComplete && kinds.every(kind => unreadableCounts[kind] === 0)) {
    return null;
  }
  return (
    <Typography variant="label" color="warning">
      {t('statistics.partial')}
    </Typography>
  );
}
