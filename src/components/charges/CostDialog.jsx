import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatter from '../../hooks/useFormatter';
import { costSchema, formatAmount } from '../../services/costForm';
import Notice from '../common/Notice';
import CostFormDialog from './CostFormDialog';

export default function CostDialog({ chargeCost, onClose }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  // Fixed on opening: a background read must not approve a cost the owner has not seen.
  const [{ amount: initialAmount, currency }] = useState(chargeCost);
  const [conflict, setConflict] = useState(null);
  const expectedAmount = conflict ? conflict.storedAmount : initialAmount;

  async function saveCost(text) {
    try {
      await chargeCost.saveCost({
        amount: formatAmount(text),
        expectedAmount,
        currency,
      });
      onClose();
    } catch (error) {
      if (error.kind !== 'costConflict') {
        throw error;
      }
      setConflict(error.details);
    }
  }

  return (
    <CostFormDialog
      title={t('details.cost.edit')}
      field={{
        name: 'cost',
        label: t('details.cost.field', { currency }),
        hint: t('details.cost.hint'),
        inputMode: 'decimal',
        selectTextOnFocus: true,
      }}
      schema={costSchema}
      initialText={initialAmount ?? ''}
      onSubmit={saveCost}
      onClose={onClose}
    >
      {conflict && (
        <Notice
          tone="warning"
          title={t('details.cost.conflict.title')}
          message={
            expectedAmount === null
              ? t('details.cost.conflict.removed')
              : t('details.cost.conflict.changed', {
                  cost: formatQuantity('money', Number(expectedAmount)),
                })
          }
        />
      )}
    </CostFormDialog>
  );
}
