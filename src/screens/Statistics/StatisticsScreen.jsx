import { useTranslation } from 'react-i18next';
import AfterPaint from '../../components/common/AfterPaint';
import EmptyMessage from '../../components/common/EmptyMessage';
import PanelSkeleton from '../../components/common/PanelSkeleton';
import InsightLinks from '../../components/statistics/InsightLinks';
import LifetimeFigures from '../../components/statistics/LifetimeFigures';
import MonthlySection from '../../components/statistics/MonthlySection';
import StatisticsPage from '../../components/statistics/StatisticsPage';
import TrendChart from '../../components/statistics/TrendChart';
import useHistorySummary from '../../hooks/useHistorySummary';
import useSyncStatus from '../../hooks/useSyncStatus';

export default function StatisticsScreen() {
  const { t } = useTranslation();
  const summary = useHistorySummary();
  const { isComplete, isSyncing } = useSyncStatus();
  const hasRows = summary?.months.length > 0;

  function renderEmptyState() {
    if (isComplete) {
      return (
        <EmptyMessage
          icon="chart-bar"
          title={t('statistics.empty')}
          message={t('statistics.emptyAdvice')}
        />
      );
    }
    // SyncNotice explains a first sync that failed or could not start.
    return !summary || isSyncing ? <PanelSkeleton count={3} /> : null;
  }

  return (
    <StatisticsPage title={t('statistics.title')} isFullRead>
      {hasRows ? (
        <>
          <LifetimeFigures lifetime={summary.lifetime} />
          {/* Charts of a history that is still arriving would be drawn many times over. */}
          {isSyncing && !isComplete ? (
            <PanelSkeleton count={2} height={260} />
          ) : (
            <>
              <MonthlySection months={summary.months} />
              <AfterPaint>
                <TrendChart months={summary.months} />
              </AfterPaint>
            </>
          )}
        </>
      ) : (
        renderEmptyState()
      )}
      <AfterPaint>
        <InsightLinks />
      </AfterPaint>
    </StatisticsPage>
  );
}
