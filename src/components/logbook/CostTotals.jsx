import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { sumEstimates } from '../../analytics/costEstimates';
import { getKnownCost, sumCharges } from '../../analytics/totals';
import Figure from '../common/Figure';
import MetricPanel from '../common/MetricPanel';
import Columns from '../layout/Columns';

/** Recorded and estimated costs side by side, never added together. */
function CostTotals({ charges, prices }) {
  const { t } = useTranslation();
  const totals = sumCharges(charges);
  const { estimatedCount, estimatedCost } = sumEstimates(prices, charges);
  const metrics = [
    {
      icon: 'receipt-text-outline',
      label: t('logbook.prices.recorded'),
      count: totals.chargeCount - totals.unpricedCount,
      cost: getKnownCost(totals),
    },
    {
      icon: 'approximately-equal',
      label: t('logbook.prices.estimated'),
      count: estimatedCount,
      cost: estimatedCount > 0 ? estimatedCost : null,
    },
  ];
  return (
    <Columns minWidth={136}>
      {metrics.map(({ icon, label, count, cost }) => (
        <MetricPanel
          key={label}
          role="group"
          aria-label={label}
          icon={icon}
          label={label}
          caption={t('common.chargeCount', { count })}
        >
          <Figure kind="money" value={cost} variant="title" />
        </MetricPanel>
      ))}
    </Columns>
  );
}

export default memo(CostTotals);
