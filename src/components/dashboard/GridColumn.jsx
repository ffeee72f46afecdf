import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../config/metrics';

/** A view `span` columns wide. Its basis is the gaps it covers, which aligns all rows. */
export default function GridColumn({ span, ...viewProps }) {
  const size = { flexGrow: span, flexBasis: (span - 1) * CARD_GAP };
  return <View style={[styles.column, size]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: { gap: CARD_GAP },
});
