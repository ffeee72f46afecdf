import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from './Glyph';

function GlyphBadge({
  name,
  size = 36,
  color = 'primary',
  background = 'tint',
  style,
}) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View
      style={[
        styles.badge,
        shape,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Glyph name={name} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

export default memo(GlyphBadge);

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
