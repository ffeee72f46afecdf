import { useTranslation } from 'react-i18next';
import { calculateAddedRange } from '../../analytics/chargeProfile';
import BatteryChange from '../details/BatteryChange';
import SummaryPanel from '../details/SummaryPanel';

export default function ChargeSummary({ row, currentPowerKw }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('details.charge.added'), kind: 'energy', value: row.addedKwh },
    // The server reports the energy drawn only once a charge has ended.
    row.endAt === null
      ? { label: t('details.power'), kind: 'power', value: currentPowerKw }
      : {
          label: t('details.charge.drawn'),
          kind: 'energy',
          value: row.usedKwh,
        },
    { label: t('details.duration'), kind: 'duration', value: row.durationMin },
    { label: t('details.battery'), element: <BatteryChange row={row} /> },
    {
      label: t('details.charge.addedRange'),
      kind: 'longDistance',
      value: calculateAddedRange(row),
    },
    {
      label: t('details.outside'),
      kind: 'temperature',
      value: row.outsideTempC,
    },
  ];
  return <SummaryPanel figures={figures} />;
}
