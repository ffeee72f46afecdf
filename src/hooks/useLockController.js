import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import createAppLock from '../services/lock/appLock';
import { selectSettings } from '../store/slices/settingsSlice';
import useIsForeground from './useIsForeground';
import useRuntime from './useRuntime';

/** Creates the app's lock, and connects it to the app state and the privacy screen. */
export default function useLockController() {
  const { t } = useTranslation();
  const { device, store } = useRuntime();
  const isForeground = useIsForeground();
  const isEnabled = useSelector(state => selectSettings(state).biometricLock);
  const [lock] = useState(() =>
    createAppLock({
      device,
      store,
      labels: {
        prompt: t('settings.lock.prompt'),
        cancelLabel: t('common.cancel'),
        passcodeLabel: t('settings.lock.usePasscode'),
      },
    }),
  );

  useEffect(() => {
    lock.setForeground(isForeground);
  }, [lock, isForeground]);

  useEffect(() => {
    device.system
      .setPrivacyScreenEnabled(isEnabled)
      .catch(error => lock.state.setState({ error }));
  }, [device, lock, isEnabled]);

  return lock;
}
