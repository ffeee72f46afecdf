import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import useThemeStyles from '../../hooks/useThemeStyles';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of the style sheet, and `color` a key of the theme's colours. */
function Typography({
  variant = 'body',
  color = 'text',
  style,
  'aria-live': liveRegion,
  ...textProps
}) {
  const themeStyles = useThemeStyles();
  return (
    <Text
      // Unlike View, the native Text ignores aria-live.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        themeStyles.font,
        themeStyles.text[color],
        style,
      ]}
      {...textProps}
    />
  );
}

export default memo(Typography);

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
