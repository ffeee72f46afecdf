import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A determinate progress bar. `fraction` runs from 0 to 1. */
export default function ProgressMeter({ label, fraction }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.tint }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: 8, borderRadius: 3 },
  fill: { height: 6, borderRadius: 3 },
});
