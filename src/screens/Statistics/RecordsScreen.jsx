import { useTranslation } from 'react-i18next';
import RecordsInsight from '../../components/statistics/RecordsInsight';
import RowInsightPage from '../../components/statistics/RowInsightPage';

export default function RecordsScreen() {
  const { t } = useTranslation();
  return (
    <RowInsightPage
      title={t('statistics.records.title')}
      Content={RecordsInsight}
    />
  );
}
