import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useCurrentCharge from '../../hooks/useCurrentCharge';
import useHistory from '../../hooks/useHistory';
import { getPlaceName } from '../../i18n/labels';
import Notice from '../common/Notice';
import PanelSkeleton from '../common/PanelSkeleton';
import StatusBadge from '../common/StatusBadge';
import DetailFrame from '../details/DetailFrame';
import DetailNotice from '../details/DetailNotice';
import PanelRow from '../details/PanelRow';
import { TIME_CHART_PANEL_HEIGHT } from '../details/TimeChartPanel';
import ChargeCharts from './ChargeCharts';
import ChargeSummary from './ChargeSummary';
import ChargeTypeBadge from './ChargeTypeBadge';

export default function RunningChargeDetail({ row: openedRow, hasBackButton }) {
  const { t } = useTranslation();
  const history = useHistory();
  const { detail, error, refetch } = useCurrentCharge();
  const isLive = detail?.row.id === openedRow.id;
  const hasEnded = detail !== undefined && !isLive;

  // The last readings stay on screen until the finished row replaces this view.
  const [lastDetail, setLastDetail] = useState({
    row: openedRow,
    points: null,
  });
  useEffect(() => {
    if (isLive) {
      setLastDetail(detail);
    }
  }, [isLive, detail]);
  const { row, points } = isLive ? detail : lastDetail;

  const badges = (
    <>
      {!hasEnded && (
        <StatusBadge
          icon="battery-charging"
          color="charging"
          label={t('history.charges.inProgress')}
        />
      )}
      <ChargeTypeBadge type={row.type} />
    </>
  );

  return (
    <DetailFrame
      title={getPlaceName(t, row.address)}
      row={row}
      hasBackButton={hasBackButton}
      badges={badges}
    >
      <PanelRow>
        <ChargeSummary
          row={row}
          currentPowerKw={hasEnded ? null : points?.at(-1)?.powerKw}
        />
      </PanelRow>
      {hasEnded && (
        <Notice
          title={t('details.charge.ended.title')}
          message={t('details.charge.ended.message')}
          actions={[
            {
              label: t('details.checkAgain'),
              onPress: () => history.syncRows(),
            },
          ]}
        />
      )}
      <DetailNotice
        points={points}
        error={error}
        emptyMessage={t('details.charge.starting')}
        onRetry={refetch}
      />
      {!points && !error && !hasEnded && (
        <PanelSkeleton count={2} height={TIME_CHART_PANEL_HEIGHT} />
      )}
      {points?.length > 0 && <ChargeCharts row={row} points={points} />}
    </DetailFrame>
  );
}
