import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WIDE_CONTENT_WIDTH } from '../../config/metrics';

/** Holds a detail, which draws its own top bar, as a whole screen. */
export default function DetailPage({ children }) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDE_CONTENT_WIDTH,
  },
});
