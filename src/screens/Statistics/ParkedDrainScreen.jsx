import { useTranslation } from 'react-i18next';
import ParkedDrainInsight from '../../components/statistics/ParkedDrainInsight';
import RowInsightPage from '../../components/statistics/RowInsightPage';

export default function ParkedDrainScreen() {
  const { t } = useTranslation();
  return (
    <RowInsightPage
      title={t('statistics.drain.title')}
      Content={ParkedDrainInsight}
    />
  );
}
