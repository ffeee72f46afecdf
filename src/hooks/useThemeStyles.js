import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import memoize from '../utils/memoize';

function createStylesByColor(colors, property) {
  const entries = Object.entries(colors)
    .filter(([, color]) => typeof color === 'string')
    .map(([name, color]) => [name, { [property]: color }]);
  return StyleSheet.create(Object.fromEntries(entries));
}

const getThemeStyles = memoize(
  ({ colors, fonts, cardShadow }) => ({
    text: createStylesByColor(colors, 'color'),
    background: createStylesByColor(colors, 'backgroundColor'),
    border: createStylesByColor(colors, 'borderColor'),
    ...StyleSheet.create({
      font: { fontFamily: fonts.default.fontFamily },
      shadow: { boxShadow: cardShadow },
    }),
  }),
  theme => theme.dark,
);

/** Returns the theme's colours as styles, so that list rows allocate none while scrolling. */
export default function useThemeStyles() {
  return getThemeStyles(useTheme());
}
