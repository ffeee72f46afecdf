import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import StatusBadge from './StatusBadge';

export default function OfflineBadge() {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  return isOffline ? (
    <StatusBadge
      role="status"
      icon="cloud-off-outline"
      color="warning"
      label={t('common.offline')}
      // It sits in headers and top bars, which do not scroll.
      maxFontSizeMultiplier={1.4}
    />
  ) : null;
}
