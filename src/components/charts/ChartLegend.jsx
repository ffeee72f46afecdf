import { StyleSheet, View } from 'react-native';
import Glyph from '../common/Glyph';
import Typography from '../common/Typography';

function selectIcon({ mode, isDashed }) {
  if (mode === 'dots') {
    return 'circle-medium';
  }
  return isDashed ? 'dots-horizontal' : 'minus-thick';
}

export default function ChartLegend({ series }) {
  return (
    <View style={styles.legend}>
      {series.map((entry, index) => (
        <View key={index} style={styles.entry}>
          <Glyph name={selectIcon(entry)} size={16} color={entry.color} />
          <Typography variant="caption" color="muted" style={styles.label}>
            {entry.label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    paddingTop: 8,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
