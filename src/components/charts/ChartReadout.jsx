import { StyleSheet } from 'react-native';
import Typography from '../common/Typography';
import { MAX_AXIS_FONT_SCALE } from './useChartLayout';

/** The position and value under the cursor. It keeps its height while empty. */
export default function ChartReadout({ position, value }) {
  return (
    <Typography
      variant="caption"
      color="muted"
      numberOfLines={1}
      ellipsizeMode="head"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      style={styles.readout}
    >
      {value ? `${position} · ` : (position ?? '\u00a0')}
      <Typography variant="label" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
        {value}
      </Typography>
    </Typography>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, textAlign: 'right' },
});
