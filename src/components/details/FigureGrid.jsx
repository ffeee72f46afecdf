import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Figure from '../common/Figure';
import Typography from '../common/Typography';

const MIN_CELL_WIDTH = 102;

/** Up to three columns of `figures`, each `{ label, kind, value }` or `{ label, element }`. */
export default function FigureGrid({ figures }) {
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_CELL_WIDTH * Math.min(fontScale, 2);
  return (
    <View style={styles.grid}>
      {figures.map(({ label, element, kind, value }) => (
        <View
          key={label}
          accessible
          testID="figure"
          style={[styles.cell, { minWidth }]}
        >
          {element ?? <Figure variant="title" kind={kind} value={value} />}
          <Typography variant="caption" color="muted">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
  cell: { flexBasis: '33%', flexGrow: 1, paddingRight: 4 },
});
