import { useTranslation } from 'react-i18next';
import { calculateChargingCostPerKm } from '../../analytics/chargingBreakdown';
import useFormatter from '../../hooks/useFormatter';
import Figure from '../common/Figure';
import InsightHeadline from './InsightHeadline';
import PartialLabel from './PartialLabel';
import { INSIGHTS } from './insightTable';

/** Leads with the cost of driving, or with the energy added while that cost is unknown. */
export default function ChargingHeadline({ total, lifetime }) {
  const { t } = useTranslation();
  const { getUnit } = useFormatter();
  const cost = {
    label: t('statistics.charging.costPerDistance', {
      unit: getUnit('distance'),
    }),
    kind: 'moneyPer100Distance',
    value: calculateChargingCostPerKm(lifetime),
  };
  const energyFacts = [
    {
      label: t('statistics.charging.added'),
      kind: 'totalEnergy',
      value: total.addedKwh,
    },
    {
      label: t('statistics.charging.drawn'),
      kind: 'totalEnergy',
      value: total.usedKwh,
    },
    {
      label: t('statistics.charging.averagePrice'),
      kind: 'money',
      value: total.costPerKwh,
    },
    {
      label: t('statistics.charging.loss'),
      kind: 'precisePercent',
      value: total.lossPercent,
    },
  ];
  const [headline, ...facts] =
    cost.value === null ? energyFacts : [cost, ...energyFacts];

  return (
    <InsightHeadline
      icon={INSIGHTS.charging.icon}
      label={headline.label}
      caption={
        total.unpricedCount > 0
          ? t('statistics.unpriced', { count: total.unpricedCount })
          : t('common.chargeCount', { count: total.chargeCount })
      }
      facts={facts}
    >
      <Figure kind={headline.kind} value={headline.value} variant="display" />
      <PartialLabel />
    </InsightHeadline>
  );
}
