import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildChargeCurve } from '../../analytics/chargeProfile';
import ChartPanel from '../charts/ChartPanel';
import LineChart from '../charts/LineChart';

export default function ChargeCurvePanel({ points }) {
  const { t } = useTranslation();
  const series = useMemo(
    () => [
      { points: buildChargeCurve(points), mode: 'area', color: 'charging' },
    ],
    [points],
  );
  const title = t('details.charge.curve');
  return (
    <ChartPanel title={title} readout={t('details.charge.curveAxes')}>
      <LineChart
        label={title}
        series={series}
        xKind="percent"
        yKind="power"
        yDomain={[0, 0]}
      />
    </ChartPanel>
  );
}
