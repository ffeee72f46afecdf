import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { estimateCost } from '../../analytics/costEstimates';
import useFormatter from '../../hooks/useFormatter';
import { useLogbookValue } from '../../hooks/useLogbook';
import { getPlaceName } from '../../i18n/labels';
import RowPanel from '../history/RowPanel';

function ChargeRow({ row, onPress, ...rowPanelProps }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const isRunning = row.endAt === null;
  const levelsText = `${formatQuantity('count', row.startBattery)}→${formatQuantity('percent', row.endBattery)}`;
  const estimate = useLogbookValue(row.carId, ({ prices }) =>
    estimateCost(prices, row),
  );
  const costText =
    estimate === null
      ? formatQuantity('money', row.cost)
      : t('logbook.prices.estimateShort', {
          cost: formatQuantity('money', estimate),
        });
  return (
    <RowPanel
      icon={row.type === 'DC' ? 'flash' : 'power-plug'}
      iconColor={isRunning ? 'charging' : 'primary'}
      title={getPlaceName(t, row.address)}
      timeText={formatDate('time', row.startAt)}
      leadingFigure={formatQuantity('energy', row.addedKwh)}
      figures={[levelsText, row.type && t(`common.chargeType.${row.type}`)]}
      trailingFigure={isRunning ? t('history.charges.inProgress') : costText}
      onPress={() => onPress(row)}
      {...rowPanelProps}
    />
  );
}

export default memo(ChargeRow);
