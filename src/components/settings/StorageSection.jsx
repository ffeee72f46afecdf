import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useCacheControl from '../../hooks/useCacheControl';
import useConnection from '../../hooks/useConnection';
import useFormatter from '../../hooks/useFormatter';
import { UNKNOWN_VALUE } from '../../i18n/createFormatter';
import ActionButton from '../common/ActionButton';
import ErrorNotice from '../common/ErrorNotice';
import PromptDialog from '../common/PromptDialog';
import Typography from '../common/Typography';
import SettingNote from './SettingNote';
import SettingRow from './SettingRow';
import SettingsSection from './SettingsSection';

const BYTES_PER_KB = 1e3;
const BYTES_PER_MB = 1e6;

export default function StorageSection() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { isOffline } = useConnection();
  const { size, deletion } = useCacheControl();
  const [isConfirming, setIsConfirming] = useState(false);

  function formatSize(byteCount) {
    return byteCount < BYTES_PER_MB
      ? t('settings.storage.kilobytes', {
          value: formatNumber(byteCount / BYTES_PER_KB),
        })
      : t('settings.storage.megabytes', {
          value: formatNumber(byteCount / BYTES_PER_MB, 1),
        });
  }

  function clearCache() {
    setIsConfirming(false);
    deletion.mutate();
  }

  return (
    <SettingsSection icon="database" title={t('settings.storage.title')}>
      <SettingRow label={t('settings.storage.cacheSize')}>
        <Typography color="muted">
          {size.isSuccess ? formatSize(size.data) : UNKNOWN_VALUE}
        </Typography>
      </SettingRow>
      <SettingNote>{t('settings.storage.note')}</SettingNote>
      <ActionButton
        mode="contained-tonal"
        label={t('settings.storage.clear')}
        loading={deletion.isPending}
        disabled={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {deletion.isSuccess && (
        <Typography
          role="status"
          aria-live="polite"
          variant="label"
          color="charging"
        >
          {t('settings.storage.cleared')}
        </Typography>
      )}
      <ErrorNotice error={deletion.error ?? size.error} />
      {isConfirming && (
        <PromptDialog
          title={t('settings.storage.confirmTitle')}
          message={t(
            isOffline
              ? 'settings.storage.confirmOffline'
              : 'settings.storage.confirmMessage',
          )}
          confirmLabel={t('settings.storage.confirm')}
          isDestructive
          onConfirm={clearCache}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </SettingsSection>
  );
}
