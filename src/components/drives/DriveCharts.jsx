import { extent } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateElevationChange } from '../../analytics/driveProfile';
import useFormatter from '../../hooks/useFormatter';
import IdleMount from '../common/IdleMount';
import PanelRow from '../details/PanelRow';
import TimeChartPanel from '../details/TimeChartPanel';

function DriveCharts({ points, cursor }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const [minPowerKw, maxPowerKw] = extent(points, point => point.powerKw);
  const { ascentM, descentM } = calculateElevationChange(points);
  const sharedProps = { points, cursor };

  return (
    <>
      <PanelRow>
        <TimeChartPanel
          {...sharedProps}
          title={t('details.speed')}
          field="speedKmh"
          kind="speed"
          mode="area"
        />
        <IdleMount>
          <TimeChartPanel
            {...sharedProps}
            title={t('details.power')}
            readout={t('details.drive.powerPeaks', {
              peak: formatQuantity('power', maxPowerKw),
              regen: formatQuantity('power', Math.max(0, -minPowerKw)),
            })}
            field="powerKw"
            kind="power"
            mode="area"
            color="charging"
          />
        </IdleMount>
      </PanelRow>
      <IdleMount>
        <PanelRow>
          {ascentM !== null && (
            <TimeChartPanel
              {...sharedProps}
              title={t('details.elevation')}
              readout={t('details.drive.elevationChange', {
                ascent: formatQuantity('elevation', ascentM),
                descent: formatQuantity('elevation', descentM),
              })}
              field="elevationM"
              kind="elevation"
              color="warning"
            />
          )}
          <TimeChartPanel
            {...sharedProps}
            title={t('details.battery')}
            field="batteryLevel"
            kind="percent"
          />
        </PanelRow>
      </IdleMount>
    </>
  );
}

export default memo(DriveCharts);
