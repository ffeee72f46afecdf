import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildChargeCurve } from '../../analytics/chargeProfile';
import useFormatter from '../../hooks/useFormatter';
import useRowDetail from '../../hooks/useRowDetail';
import { getPlaceName } from '../../i18n/labels';
import LineChart from '../charts/LineChart';
import PanelSkeleton from '../common/PanelSkeleton';
import DetailNotice from '../details/DetailNotice';

/** A LineChart of the single curve in `series`, overlaid with that of `otherCharge`. */
export default function CurveComparison({
  otherCharge,
  series,
  ...chartProps
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { points, error, refresh } = useRowDetail('charges', otherCharge);
  const otherLabel = `${getPlaceName(t, otherCharge.address)} · ${formatDate('date', otherCharge.startAt)}`;
  const comparedSeries = useMemo(
    () =>
      points?.length > 0
        ? [
            { ...series[0], label: t('logbook.compare.thisCharge') },
            {
              points: buildChargeCurve(points),
              color: 'primary',
              isDashed: true,
              label: otherLabel,
            },
          ]
        : series,
    [series, points, otherLabel, t],
  );
  return (
    <>
      <LineChart series={comparedSeries} {...chartProps} />
      {!points && !error && <PanelSkeleton height={24} />}
      <DetailNotice
        points={points}
        error={error}
        emptyMessage={t('logbook.compare.noCurve')}
        onRetry={refresh}
      />
    </>
  );
}
