import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  MIN_BAND_DISTANCE_KM,
  buildEfficiencyBands,
  estimateUsableCapacity,
} from '../../analytics/efficiencyBands';
import useActiveCar from '../../hooks/useActiveCar';
import useChartChoice from '../../hooks/useChartChoice';
import useFormatter from '../../hooks/useFormatter';
import { selectSettings } from '../../store/slices/settingsSlice';
import PillGroup from '../common/PillGroup';
import EfficiencyBandPanels from './EfficiencyBandPanels';
import InsufficientData from './InsufficientData';
import MethodNote from './MethodNote';

const FACTORS = ['temperature', 'speed'];

export default function EfficiencyBandsInsight({ rows }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { efficiencyKwhPerKm } = useActiveCar();
  const units = useSelector(selectSettings);
  const [factor, setFactor] = useChartChoice('efficiencyFactor');
  const summary = useMemo(
    () =>
      buildEfficiencyBands(rows.drives, {
        factor,
        units,
        capacityKwh: estimateUsableCapacity(rows.charges, efficiencyKwhPerKm),
      }),
    [rows, factor, units, efficiencyKwhPerKm],
  );
  const thresholds = {
    distance: formatQuantity('longDistance', MIN_BAND_DISTANCE_KM),
  };

  return (
    <>
      <PillGroup
        label={t('statistics.efficiency.factor')}
        options={FACTORS.map(value => ({
          value,
          label: t(`statistics.efficiency.${value}.option`),
        }))}
        value={factor}
        onChange={setFactor}
      />
      {summary ? (
        <>
          <EfficiencyBandPanels
            key={factor}
            factor={factor}
            summary={summary}
          />
          <MethodNote
            text={t('statistics.efficiency.method', thresholds)}
            range={summary.range}
          />
        </>
      ) : (
        <InsufficientData name="efficiency" values={thresholds} />
      )}
    </>
  );
}
