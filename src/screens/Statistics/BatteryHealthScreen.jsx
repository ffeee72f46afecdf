import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MIN_END_BATTERY_PERCENT,
  MIN_ODOMETER_SPAN_KM,
  MIN_RANGE_CHARGE_COUNT,
  buildFullRangeHistory,
} from '../../analytics/batteryHealth';
import Panel from '../../components/common/Panel';
import BatteryHealthSummary from '../../components/statistics/BatteryHealthSummary';
import Columns from '../../components/layout/Columns';
import FullRangeChart from '../../components/statistics/FullRangeChart';
import InsufficientData from '../../components/statistics/InsufficientData';
import MethodNote from '../../components/statistics/MethodNote';
import QueryFallback from '../../components/common/QueryFallback';
import StatisticsPage from '../../components/statistics/StatisticsPage';
import useFormatter from '../../hooks/useFormatter';
import useHistoryRows from '../../hooks/useHistoryRows';

export default function BatteryHealthScreen() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const rowsQuery = useHistoryRows({ isCacheOnly: true });
  const rows = rowsQuery.data;
  const rangeHistory = useMemo(
    () => rows && buildFullRangeHistory(rows),
    [rows],
  );
  const thresholds = {
    minimum: MIN_RANGE_CHARGE_COUNT,
    level: formatQuantity('percent', MIN_END_BATTERY_PERCENT),
    distance: formatQuantity('longDistance', MIN_ODOMETER_SPAN_KM),
  };

  function renderRangeHistory() {
    if (!rows) {
      return <QueryFallback query={rowsQuery} count={1} height={280} />;
    }
    return rangeHistory ? (
      <FullRangeChart points={rangeHistory.points} />
    ) : (
      <Panel>
        <InsufficientData name="battery" values={thresholds} />
      </Panel>
    );
  }

  return (
    <StatisticsPage title={t('statistics.battery.title')}>
      <Columns>
        <BatteryHealthSummary />
        {renderRangeHistory()}
      </Columns>
      <MethodNote
        text={t('statistics.battery.method', thresholds)}
        range={rangeHistory?.range}
      />
    </StatisticsPage>
  );
}
