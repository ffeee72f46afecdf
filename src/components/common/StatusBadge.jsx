import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from './Glyph';
import Typography from './Typography';

/** A read-only counterpart of Pill. */
export default function StatusBadge({
  label,
  icon,
  color = 'primary',
  maxFontSizeMultiplier = 2,
  ...viewProps
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors.tint }]}
      {...viewProps}
    >
      {icon && <Glyph name={icon} size={15} color={color} />}
      <Typography
        variant="label"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 16,
  },
  label: { flexShrink: 1 },
});
