import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/metrics';
import Glyph from './Glyph';
import Tappable from './Tappable';

export default function GlyphButton({
  icon,
  label,
  color = 'text',
  ...tappableProps
}) {
  return (
    <Tappable aria-label={label} style={styles.button} {...tappableProps}>
      <Glyph name={icon} size={24} color={color} />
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
