import { StyleSheet, View } from 'react-native';
import GlyphButton from './GlyphButton';

/** Centres its children between two arrows. `previous` and `next` are GlyphButton props. */
export default function Stepper({ previous, next, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <GlyphButton icon="chevron-left" {...previous} />
      <View style={styles.content}>{children}</View>
      <GlyphButton icon="chevron-right" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', margin: -8 },
  content: { flex: 1, alignItems: 'center' },
});
