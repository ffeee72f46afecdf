import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NARROW_CONTENT_WIDTH } from '../../config/metrics';
import TopBar from './TopBar';

/** A screen's frame: safe area, top bar with `actions`, and a centred column. */
export default function Page({
  title,
  actions,
  maxWidth = NARROW_CONTENT_WIDTH,
  children,
}) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={[styles.column, { maxWidth }]}>
        <TopBar title={title}>{actions}</TopBar>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
});
