import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/metrics';
import Glyph from './Glyph';
import Tappable from './Tappable';

export default function GlyphButton({
  icon,
  label,
  color = 'text',
  isBusy = false,
  ...tappableProps
}) {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      style={styles.button}
      {...tappableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Glyph name={icon} size={24} color={color} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
