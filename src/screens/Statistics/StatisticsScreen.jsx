import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import IdleMount from '../../components/common/IdleMount';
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
  const { isComplete, isSyncing, hasSyncedBefore } = useSyncStatus();
  const hasRows = summary?.months.length > 0;
  // The first figures are rendered in slices, because a sync is using the thread.
  const areFiguresReady = useDeferredValue(hasRows);
  const isReadingHistory = isSyncing && !(isComplete && hasSyncedBefore);

  function renderEmptyState() {
    if (isComplete && !hasRows) {
      return (
        <EmptyMessage
          icon="chart-bar"
          title={t('statistics.empty')}
          message={t('statistics.emptyAdvice')}
        />
      );
    }
    // SyncNotice explains a first sync that failed or could not start.
    return !summary || hasRows || isSyncing ? (
      <PanelSkeleton count={2} />
    ) : null;
  }

  return (
    <StatisticsPage title={t('statistics.title')} isFullRead>
      {hasRows && areFiguresReady ? (
        <LifetimeFigures lifetime={summary.lifetime} />
      ) : (
        renderEmptyState()
      )}
      {/* During a first sync, charts would be drawn many times over and delay its writes. */}
      {isReadingHistory ? (
        <PanelSkeleton count={2} height={260} />
      ) : (
        <IdleMount>
          {hasRows && <MonthlySection months={summary.months} />}
          <IdleMount>
            {hasRows && <TrendChart months={summary.months} />}
            <InsightLinks />
          </IdleMount>
        </IdleMount>
      )}
    </StatisticsPage>
  );
}
