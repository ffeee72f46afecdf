import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sumEstimates } from '../../analytics/costEstimates';
import useFormatter from '../../hooks/useFormatter';
import useHistoryRows from '../../hooks/useHistoryRows';
import useLogbook from '../../hooks/useLogbook';
import Typography from '../common/Typography';

/** The total of the cost estimates in `range`, to show beside a recorded total. */
export default function EstimateNote({ range }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { prices } = useLogbook();
  const { data } = useHistoryRows({
    range,
    kinds: ['charges'],
    isCacheOnly: true,
    enabled: prices.length > 0,
  });
  const { estimatedCount, estimatedCost } = useMemo(
    () => sumEstimates(prices, data?.charges ?? []),
    [prices, data],
  );
  if (estimatedCount === 0) {
    return null;
  }
  return (
    <Typography variant="caption" color="primary">
      {t('logbook.prices.estimateTotal', {
        count: estimatedCount,
        cost: formatQuantity('money', estimatedCost),
      })}
    </Typography>
  );
}
