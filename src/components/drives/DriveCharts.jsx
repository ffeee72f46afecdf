import { extent } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateElevationChange } from '../../analytics/driveProfile';
import useFormatter from '../../hooks/useFormatter';
import IdleMount from '../common/IdleMount';
import Panel from '../common/Panel';
import PanelRow from '../details/PanelRow';
import TimeChartPanel, {
  TIME_CHART_PANEL_HEIGHT,
} from '../details/TimeChartPanel';

function DriveCharts({ points, cursor }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const [minPowerKw, maxPowerKw] = extent(points, point => point.powerKw);
  const { ascentM, descentM } = calculateElevationChange(points);
  const sharedProps = { points, cursor };
  // Reserves a deferred chart's space, so that the page keeps its height.
  const placeholder = <Panel style={styles.placeholder} />;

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
        <IdleMount fallback={placeholder}>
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
      <IdleMount
        fallback={
          <PanelRow>
            {ascentM !== null && placeholder}
            {placeholder}
          </PanelRow>
        }
      >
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

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, minHeight: TIME_CHART_PANEL_HEIGHT },
});
