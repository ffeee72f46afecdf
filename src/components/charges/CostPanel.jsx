import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateCostPerKwh } from '../../analytics/efficiency';
import useChargeCost from '../../hooks/useChargeCost';
import SummaryPanel from '../details/SummaryPanel';
import ChargeEstimate from '../logbook/ChargeEstimate';
import CostActions from './CostActions';
import CostDialog from './CostDialog';
import CostTokenDialog from './CostTokenDialog';

/** `onCostChanged` refreshes `row`, and with it the cached lists and totals. */
export default function CostPanel({ row, onCostChanged }) {
  const { t } = useTranslation();
  const chargeCost = useChargeCost(row);
  const [openDialog, setOpenDialog] = useState(null);
  // Unlike the row, the cost route tells a free charge from one without a cost.
  const cost = chargeCost.amount ? Number(chargeCost.amount) : row.cost;
  const figures = [
    { label: t('details.cost.label'), value: cost },
    {
      label: t('details.cost.perKwhAdded'),
      value: calculateCostPerKwh(cost, row.addedKwh),
    },
    {
      label: t('details.cost.perKwhDrawn'),
      value: calculateCostPerKwh(cost, row.usedKwh),
    },
  ].map(figure => ({ ...figure, kind: 'money' }));

  async function saveToken(token) {
    await chargeCost.saveToken(token);
    setOpenDialog('cost');
  }

  // Also after a failed write, the server can hold a new cost or expect a new token.
  function closeCostDialog() {
    setOpenDialog(null);
    chargeCost.refetch();
    onCostChanged();
  }

  return (
    <SummaryPanel figures={figures}>
      {cost === null && row.address !== null && <ChargeEstimate charge={row} />}
      <CostActions
        chargeCost={chargeCost}
        onEdit={() =>
          setOpenDialog(chargeCost.access === 'writable' ? 'cost' : 'token')
        }
      />
      {openDialog === 'token' && (
        <CostTokenDialog
          onSave={saveToken}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'cost' && (
        <CostDialog chargeCost={chargeCost} onClose={closeCostDialog} />
      )}
    </SummaryPanel>
  );
}
