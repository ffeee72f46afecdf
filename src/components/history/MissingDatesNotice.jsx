import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import Notice from '../common/Notice';

/** Names the dates that are neither on the device nor available from the server. */
export default function MissingDatesNotice({ ranges }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (ranges.length === 0) {
    return null;
  }
  const dates = ranges.map(formatter.formatDateRange).join('; ');
  return (
    <Notice
      tone="warning"
      title={t('history.missing.title', { dates })}
      message={t('history.missing.advice')}
    />
  );
}
