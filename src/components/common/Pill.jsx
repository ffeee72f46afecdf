import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/metrics';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Typography from './Typography';

export default function Pill({
  label,
  icon,
  isSelected = false,
  ...tappableProps
}) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Tappable style={styles.touchTarget} {...tappableProps}>
      <View
        style={[
          styles.pill,
          { backgroundColor: isSelected ? colors.primary : colors.tint },
        ]}
      >
        {icon && (
          <Glyph name={icon} size={label ? 16 : 20} color={contentColor} />
        )}
        {label ? (
          <Typography variant="label" color={contentColor} style={styles.label}>
            {label}
          </Typography>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 32,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 24,
  },
  label: { flexShrink: 1 },
});
