import { useTranslation } from 'react-i18next';
import useRowDetail from '../../hooks/useRowDetail';
import { getPlaceName } from '../../i18n/labels';
import PanelSkeleton from '../common/PanelSkeleton';
import DetailFrame from '../details/DetailFrame';
import DetailNotice from '../details/DetailNotice';
import PanelRow from '../details/PanelRow';
import MapCanvas from '../map/MapCanvas';
import { TIME_CHART_PANEL_HEIGHT } from '../details/TimeChartPanel';
import ChargeCharts from './ChargeCharts';
import ChargeSummary from './ChargeSummary';
import ChargeTypeBadge from './ChargeTypeBadge';
import CostPanel from './CostPanel';

export default function FinishedChargeDetail({
  row: openedRow,
  hasBackButton,
}) {
  const { t } = useTranslation();
  const { row, points, error, refresh } = useRowDetail('charges', openedRow);
  const title = getPlaceName(t, row.address);

  return (
    <DetailFrame
      title={title}
      row={row}
      hasBackButton={hasBackButton}
      badges={<ChargeTypeBadge type={row.type} />}
    >
      <PanelRow>
        <ChargeSummary row={row} />
        <CostPanel row={row} onCostChanged={refresh} />
      </PanelRow>
      <DetailNotice
        points={points}
        error={error}
        emptyMessage={t('details.charge.noPoints')}
        onRetry={refresh}
      />
      {!points && !error && (
        <PanelSkeleton count={2} height={TIME_CHART_PANEL_HEIGHT} />
      )}
      {points?.length > 0 && <ChargeCharts row={row} points={points} />}
      <MapCanvas
        title={title}
        markers={[{ lat: row.lat, lon: row.lon, kind: 'charge', label: title }]}
        height={180}
      />
    </DetailFrame>
  );
}
