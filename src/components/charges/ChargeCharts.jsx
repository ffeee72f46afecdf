import { max } from 'd3-array';
import { useTranslation } from 'react-i18next';
import useChartCursor from '../../hooks/useChartCursor';
import useFormatter from '../../hooks/useFormatter';
import PanelRow from '../details/PanelRow';
import TimeChartPanel from '../details/TimeChartPanel';
import ChargeCurvePanel from './ChargeCurvePanel';

export default function ChargeCharts({ row, points }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const cursor = useChartCursor();
  const peakPowerKw = max(points, point => point.powerKw);
  return (
    <>
      <PanelRow>
        <TimeChartPanel
          title={t('details.power')}
          readout={t('details.charge.peakPower', {
            peak: formatQuantity('power', peakPowerKw),
          })}
          points={points}
          field="powerKw"
          kind="power"
          mode="area"
          color="charging"
          cursor={cursor}
        />
        <TimeChartPanel
          title={t('details.battery')}
          points={points}
          field="batteryLevel"
          kind="percent"
          cursor={cursor}
        />
      </PanelRow>
      {row.type === 'DC' && <ChargeCurvePanel row={row} points={points} />}
    </>
  );
}
