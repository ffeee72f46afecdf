import { useTranslation } from 'react-i18next';
import EfficiencyBandsInsight from '../../components/statistics/EfficiencyBandsInsight';
import RowInsightPage from '../../components/statistics/RowInsightPage';

export default function EfficiencyBandsScreen() {
  const { t } = useTranslation();
  return (
    <RowInsightPage
      title={t('statistics.efficiency.title')}
      Content={EfficiencyBandsInsight}
    />
  );
}
