import { StyleSheet, View } from 'react-native';
import Glyph from '../common/Glyph';
import ProgressMeter from '../common/ProgressMeter';
import Tappable from '../common/Tappable';
import Typography from '../common/Typography';

/** One row of a ListPanel. `barFraction`, from 0 to 1, adds a horizontal bar. */
export default function ListEntry({
  title,
  value,
  caption,
  valueCaption,
  barFraction,
  onPress,
}) {
  const content = (
    <View style={styles.content}>
      <View style={styles.line}>
        <Typography style={styles.leadingText}>{title}</Typography>
        <Typography variant="subtitle">{value}</Typography>
      </View>
      {barFraction !== undefined && (
        <View aria-hidden style={styles.bar}>
          <ProgressMeter fraction={barFraction} />
        </View>
      )}
      <View style={styles.line}>
        <Typography variant="caption" color="muted" style={styles.leadingText}>
          {caption}
        </Typography>
        <Typography variant="caption" color="muted">
          {valueCaption}
        </Typography>
      </View>
    </View>
  );

  return onPress ? (
    <Tappable style={styles.row} onPress={onPress}>
      {content}
      <Glyph name="chevron-right" color="muted" />
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  content: { flex: 1, gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
  leadingText: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  bar: { marginVertical: -4 },
});
