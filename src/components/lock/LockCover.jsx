import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import BrandMark from '../common/BrandMark';

/** Fills the window with the brand colour and mark, above its children. */
export default function LockCover({ children }) {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.header }]}
    >
      <StatusBar barStyle="light-content" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <BrandMark size={96} />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
});
