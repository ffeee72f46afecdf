import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useAppLock from '../../hooks/useAppLock';
import useObservable from '../../hooks/useObservable';
import ActionButton from '../common/ActionButton';
import Typography from '../common/Typography';
import LockCover from './LockCover';
import LockWindow from './LockWindow';

export default function LockScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lock = useAppLock();
  const { error } = useObservable(lock.state);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <LockWindow label={t('settings.lock.locked')}>
      <LockCover>
        <Typography
          role="heading"
          variant="headline"
          color="onHeader"
          style={styles.text}
        >
          {t('settings.lock.locked')}
        </Typography>
        <Typography
          aria-live="polite"
          color="onHeaderMuted"
          style={styles.text}
        >
          {t(error ? 'settings.lock.failed' : 'settings.lock.lockedAdvice')}
        </Typography>
        <View style={styles.actions}>
          <ActionButton
            label={t('settings.lock.unlock')}
            buttonColor={colors.onHeader}
            textColor={colors.header}
            onPress={lock.unlockApp}
          />
          <ActionButton
            mode="text"
            label={t('settings.lock.usePasscode')}
            textColor={colors.onHeader}
            onPress={lock.unlockWithPasscode}
          />
        </View>
      </LockCover>
    </LockWindow>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', maxWidth: 400 },
  actions: { width: '100%', maxWidth: 320, gap: 8, paddingTop: 20 },
});
