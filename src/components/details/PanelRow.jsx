import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../config/metrics';

/** Sets its children side by side where the container is wide enough, else stacks them. */
export default function PanelRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  cell: { flexBasis: 340, flexGrow: 1, flexShrink: 1 },
});
