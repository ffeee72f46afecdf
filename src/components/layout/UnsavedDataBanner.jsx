import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NARROW_CONTENT_WIDTH, SCREEN_PADDING } from '../../config/metrics';
import useObservable from '../../hooks/useObservable';
import useRuntime from '../../hooks/useRuntime';
import ErrorNotice from '../common/ErrorNotice';

/** Stays below every screen while the owner's own changes exist only in memory. */
export default function UnsavedDataBanner() {
  const { persistence } = useRuntime();
  const { error } = useObservable(persistence.state);
  if (!error) {
    return null;
  }
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.banner}>
      <ErrorNotice error={error} onRetry={persistence.saveChanges} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: NARROW_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
  },
});
