import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { describeError } from '../../i18n/labels';
import ActionButton from '../common/ActionButton';
import EmptyMessage from '../common/EmptyMessage';
import ScrollBody from './ScrollBody';

/** Shown in place of the whole app, so it needs neither the store nor navigation. */
export default function FailurePage({ error, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <EmptyMessage icon="alert-circle-outline" {...describeError(t, error)}>
          <View style={styles.actions}>
            <ActionButton label={t('common.retry')} onPress={onRetry} />
            {children}
          </View>
        </EmptyMessage>
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: { width: '100%', maxWidth: 320, gap: 12, paddingTop: 12 },
});
