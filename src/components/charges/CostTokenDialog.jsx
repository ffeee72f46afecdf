import { useTranslation } from 'react-i18next';
import { costTokenSchema } from '../../services/costForm';
import CostFormDialog from './CostFormDialog';

export default function CostTokenDialog({ onSave, onClose }) {
  const { t } = useTranslation();
  return (
    <CostFormDialog
      title={t('details.cost.token.title')}
      message={t('details.cost.token.message')}
      field={{
        name: 'token',
        label: t('details.cost.token.label'),
        isSecret: true,
      }}
      schema={costTokenSchema}
      onSubmit={onSave}
      onClose={onClose}
    />
  );
}
