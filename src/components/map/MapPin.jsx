import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from '../common/Glyph';

export const PIN_FRAME_SIZE = 52;

const PIN_STYLES = {
  car: { icon: 'car', color: 'primary', size: 32, hasHalo: true },
  charge: {
    icon: 'lightning-bolt',
    color: 'charging',
    size: 28,
    hasHalo: true,
  },
  start: { icon: 'play', color: 'charging', size: 24 },
  end: { icon: 'flag-checkered', color: 'error', size: 24 },
  cursor: { color: 'text', size: 16 },
};

/** A marker's artwork, centred in a square frame. `kind` is a key of PIN_STYLES. */
export default function MapPin({ kind = 'car' }) {
  const { colors } = useTheme();
  const { icon, color, size, hasHalo } = PIN_STYLES[kind];
  const fill = { backgroundColor: colors[color] };
  return (
    <View testID={`map-pin-${kind}`} collapsable={false} style={styles.frame}>
      {hasHalo && <View style={[StyleSheet.absoluteFill, styles.halo, fill]} />}
      <View
        style={[
          styles.pin,
          fill,
          { width: size, height: size, borderColor: colors.card },
        ]}
      >
        {icon && <Glyph name={icon} size={size / 2 + 2} color="card" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: PIN_FRAME_SIZE,
    height: PIN_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: PIN_FRAME_SIZE / 2, opacity: 0.18 },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_FRAME_SIZE / 2,
    borderWidth: 2,
  },
});
