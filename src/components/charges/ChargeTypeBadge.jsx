import { useTranslation } from 'react-i18next';
import StatusBadge from '../common/StatusBadge';

/** `type` is null for a running charge that has no samples yet. */
export default function ChargeTypeBadge({ type }) {
  const { t } = useTranslation();
  return (
    type && (
      <StatusBadge
        icon={type === 'DC' ? 'flash' : 'power-plug'}
        label={t(`common.chargeType.${type}`)}
      />
    )
  );
}
