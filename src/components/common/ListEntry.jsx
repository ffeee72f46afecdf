import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Glyph from './Glyph';
import ProgressMeter from './ProgressMeter';
import Tappable from './Tappable';
import Typography from './Typography';

// Below this window width, at a font scale of 1, each value goes under its text.
const MIN_INLINE_WIDTH = 260;

/** One row of a ListPanel. `barFraction`, from 0 to 1, adds a horizontal bar. */
export default function ListEntry({
  title,
  value,
  caption,
  valueCaption,
  barFraction,
  onPress,
}) {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const lineStyle = isInline && styles.line;
  const textStyle = isInline && styles.leadingText;
  const content = (
    <View style={styles.content}>
      <View style={lineStyle}>
        <Typography style={textStyle}>{title}</Typography>
        {value ? <Typography variant="subtitle">{value}</Typography> : null}
      </View>
      {barFraction !== undefined && (
        <View aria-hidden style={styles.bar}>
          <ProgressMeter fraction={barFraction} />
        </View>
      )}
      <View style={lineStyle}>
        <Typography variant="caption" color="muted" style={textStyle}>
          {caption}
        </Typography>
        {valueCaption ? (
          <Typography variant="caption" color="muted">
            {valueCaption}
          </Typography>
        ) : null}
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
