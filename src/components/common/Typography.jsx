import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of the style sheet, and `color` a key of the theme's colours. */
export default function Typography({
  variant = 'body',
  color = 'text',
  style,
  'aria-live': liveRegion,
  ...textProps
}) {
  const { colors, fonts } = useTheme();
  return (
    <Text
      // Unlike View, the native Text ignores aria-live.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color], fontFamily: fonts.default.fontFamily },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'] },
  display: { fontSize: 34, fontWeight: '700' },
  headline: { fontSize: 24, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  subtitle: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15 },
  label: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '400' },
  axis: { fontSize: 11 },
});
