import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

/** The deep blue header with rounded lower corners. */
export default function BrandHeader({ children }) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.header, { backgroundColor: colors.header }]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    borderBottomLeftRadius: 28,
    borderBottomRightRadius: 28,
  },
});
