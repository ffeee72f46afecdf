import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CARD_GAP } from '../../config/metrics';

/** Gives each child an equal column, wrapping where one would be under `minWidth` at the current type size. */
export default function Columns({ minWidth = 360, style, children }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minWidth * fontScale;
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  column: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: CARD_GAP },
});
