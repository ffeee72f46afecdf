import { useTranslation } from 'react-i18next';
import useHistoryPages from '../../hooks/useHistoryPages';
import EmptyMessage from '../common/EmptyMessage';

/** Fills the detail pane while the list has rows and none is selected. */
export default function DetailPlaceholder({ kind, icon, filter }) {
  const { t } = useTranslation();
  const pages = useHistoryPages(kind, filter).data?.pages;
  return pages?.some(page => page.rows.length > 0) ? (
    <EmptyMessage icon={icon} title={t(`history.${kind}.choose`)} />
  ) : null;
}
