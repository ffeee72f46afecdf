import { useTranslation } from 'react-i18next';
import QueryFallback from '../../components/common/QueryFallback';
import RefreshErrorNotice from '../../components/statistics/RefreshErrorNotice';
import SoftwareInsight from '../../components/statistics/SoftwareInsight';
import StatisticsPage from '../../components/statistics/StatisticsPage';
import useDayTotals from '../../hooks/useDayTotals';
import useSoftwareUpdates from '../../hooks/useSoftwareUpdates';

export default function SoftwareHistoryScreen() {
  const { t } = useTranslation();
  const updatesQuery = useSoftwareUpdates();
  const daysQuery = useDayTotals();
  const pendingQuery = [updatesQuery, daysQuery].find(query => !query.data);
  return (
    <StatisticsPage title={t('statistics.software.title')}>
      {pendingQuery ? (
        <QueryFallback query={pendingQuery} />
      ) : (
        <>
          <RefreshErrorNotice query={updatesQuery} />
          <SoftwareInsight
            updates={updatesQuery.data}
            dayTotals={daysQuery.data}
          />
        </>
      )}
    </StatisticsPage>
  );
}
