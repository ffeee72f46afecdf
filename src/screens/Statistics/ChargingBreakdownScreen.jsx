import { useTranslation } from 'react-i18next';
import ChargingInsight from '../../components/statistics/ChargingInsight';
import QueryFallback from '../../components/common/QueryFallback';
import StatisticsPage from '../../components/statistics/StatisticsPage';
import useHistoryRows from '../../hooks/useHistoryRows';
import useHistorySummary from '../../hooks/useHistorySummary';

export default function ChargingBreakdownScreen() {
  const { t } = useTranslation();
  const rowsQuery = useHistoryRows({ kinds: ['charges'], isCacheOnly: true });
  const summary = useHistorySummary();
  return (
    <StatisticsPage title={t('statistics.charging.title')}>
      {rowsQuery.data && summary ? (
        <ChargingInsight
          charges={rowsQuery.data.charges}
          lifetime={summary.lifetime}
        />
      ) : (
        <QueryFallback query={rowsQuery} />
      )}
    </StatisticsPage>
  );
}
