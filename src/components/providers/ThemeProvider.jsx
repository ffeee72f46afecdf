import { StatusBar, StyleSheet, View, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES } from '../../config/theme';
import Glyph from '../common/Glyph';

const PAPER_SETTINGS = { icon: iconProps => <Glyph {...iconProps} /> };

export default function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
        {children}
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
