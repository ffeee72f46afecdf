import { useTranslation } from 'react-i18next';
import useChartCursor from '../../hooks/useChartCursor';
import useRowDetail from '../../hooks/useRowDetail';
import { getRouteName } from '../../i18n/labels';
import IdleMount from '../common/IdleMount';
import PanelSkeleton from '../common/PanelSkeleton';
import DetailFrame from '../details/DetailFrame';
import DetailNotice from '../details/DetailNotice';
import PanelRow from '../details/PanelRow';
import { TIME_CHART_PANEL_HEIGHT } from '../details/TimeChartPanel';
import DriveEntryPanel from '../logbook/DriveEntryPanel';
import GpxExportButton from '../logbook/GpxExportButton';
import RouteComparisonPanel from '../logbook/RouteComparisonPanel';
import { hasPosition } from '../map/mapGeometry';
import DriveCharts from './DriveCharts';
import DriveMap, { DRIVE_MAP_HEIGHT } from './DriveMap';
import DriveSummary from './DriveSummary';

export default function DriveDetail({ row: openedRow, hasBackButton = true }) {
  const { t } = useTranslation();
  const cursor = useChartCursor();
  const { row, points, error, refresh } = useRowDetail('drives', openedRow);
  const isLoading = !points && !error;
  const hasRoute = points?.some(hasPosition);

  return (
    <DetailFrame
      title={getRouteName(t, row)}
      row={row}
      hasBackButton={hasBackButton}
      actions={
        hasRoute && <GpxExportButton drive={row} thinnedPoints={points} />
      }
    >
      <PanelRow>
        {isLoading && <PanelSkeleton height={DRIVE_MAP_HEIGHT} />}
        {hasRoute && <DriveMap row={row} points={points} cursor={cursor} />}
        <DriveSummary row={row} />
      </PanelRow>
      <DetailNotice
        points={points}
        error={error}
        emptyMessage={t('details.drive.noPoints')}
        onRetry={refresh}
      />
      {isLoading && (
        <PanelSkeleton count={2} height={TIME_CHART_PANEL_HEIGHT} />
      )}
      {points?.length > 0 && <DriveCharts points={points} cursor={cursor} />}
      {!isLoading && (
        <IdleMount>
          <PanelRow>
            <DriveEntryPanel drive={row} />
            <RouteComparisonPanel drive={row} />
          </PanelRow>
        </IdleMount>
      )}
    </DetailFrame>
  );
}
