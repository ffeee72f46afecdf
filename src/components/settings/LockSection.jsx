import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useAppLock from '../../hooks/useAppLock';
import useObservable from '../../hooks/useObservable';
import { selectSettings } from '../../store/slices/settingsSlice';
import SettingNote from './SettingNote';
import SettingsSection from './SettingsSection';
import SwitchRow from './SwitchRow';

export default function LockSection() {
  const { t } = useTranslation();
  const { biometricLock } = useSelector(selectSettings);
  const lock = useAppLock();
  const { error } = useObservable(lock.state);
  const toggle = useMutation({ mutationFn: lock.setEnabled });

  return (
    <SettingsSection icon="shield-lock" title={t('settings.lock.title')}>
      <SwitchRow
        label={t('settings.lock.toggle')}
        value={biometricLock}
        onChange={toggle.mutate}
      />
      {toggle.data === 'noPasscode' && (
        <SettingNote isError>{t('settings.lock.noPasscode')}</SettingNote>
      )}
      {(toggle.error ?? error) && (
        <SettingNote isError>{t('settings.lock.failed')}</SettingNote>
      )}
      <SettingNote>{t('settings.lock.note')}</SettingNote>
    </SettingsSection>
  );
}
