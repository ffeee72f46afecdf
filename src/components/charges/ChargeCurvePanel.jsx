import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildChargeCurve } from '../../analytics/chargeProfile';
import ChartPanel from '../charts/ChartPanel';
import LineChart from '../charts/LineChart';
import CurveCompareButton from '../logbook/CurveCompareButton';
import CurveComparison from '../logbook/CurveComparison';

export default function ChargeCurvePanel({ row, points }) {
  const { t } = useTranslation();
  const [otherCharge, setOtherCharge] = useState(null);
  const series = useMemo(
    () => [
      { points: buildChargeCurve(points), mode: 'area', color: 'charging' },
    ],
    [points],
  );
  const title = t('details.charge.curve');
  const chartProps = {
    label: title,
    series,
    xKind: 'percent',
    yKind: 'power',
    yDomain: [0, 0],
  };
  return (
    <ChartPanel
      title={title}
      readout={t('details.charge.curveAxes')}
      controls={
        <CurveCompareButton
          charge={row}
          otherCharge={otherCharge}
          onChange={setOtherCharge}
        />
      }
    >
      {otherCharge ? (
        <CurveComparison otherCharge={otherCharge} {...chartProps} />
      ) : (
        <LineChart {...chartProps} />
      )}
    </ChartPanel>
  );
}
