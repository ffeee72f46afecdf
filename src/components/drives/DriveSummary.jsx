import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateAverageSpeed } from '../../analytics/driveProfile';
import BatteryChange from '../details/BatteryChange';
import SummaryPanel from '../details/SummaryPanel';

function DriveSummary({ row }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('details.distance'), kind: 'distance', value: row.distanceKm },
    { label: t('details.duration'), kind: 'duration', value: row.durationMin },
    {
      label: t('details.efficiency'),
      kind: 'efficiency',
      value: row.efficiencyWhKm,
    },
    { label: t('details.energy'), kind: 'energy', value: row.energyKwh },
    {
      label: t('details.drive.averageSpeed'),
      kind: 'speed',
      value: calculateAverageSpeed(row),
    },
    {
      label: t('details.drive.maxSpeed'),
      kind: 'speed',
      value: row.speedMaxKmh,
    },
    { label: t('details.battery'), element: <BatteryChange row={row} /> },
    {
      label: t('details.outside'),
      kind: 'temperature',
      value: row.outsideTempC,
    },
    {
      label: t('details.odometer'),
      kind: 'longDistance',
      value: row.endOdometerKm,
    },
  ];
  return <SummaryPanel figures={figures} />;
}

export default memo(DriveSummary);
