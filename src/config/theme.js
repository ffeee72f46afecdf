import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

const SHARED_COLORS = {
  header: '#0C2A86',
  headerTint: '#2E4897',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#CBD6FA',
  brandAccent: '#9BE84A',
  backdrop: 'rgba(4, 8, 24, 0.6)',
  surfaceDisabled: 'rgba(156, 168, 208, 0.12)',
  transparent: 'transparent',
};

const LIGHT_PALETTE = {
  background: '#F3F6FD',
  card: '#FFFFFF',
  tint: '#E1E9FF',
  text: '#0B1533',
  muted: '#55618A',
  primary: '#1B3FB0',
  onPrimary: '#FFFFFF',
  charging: '#2A7410',
  warning: '#8A5A00',
  error: '#B3261E',
};

const DARK_PALETTE = {
  background: '#080D1F',
  card: '#131B36',
  tint: '#1F2B55',
  text: '#EDF1FF',
  muted: '#9CA8D0',
  primary: '#9DB4FF',
  onPrimary: '#080D1F',
  charging: '#9BE84A',
  warning: '#FFC857',
  error: '#FF9C94',
};

function buildTheme(baseTheme, palette, cardShadow) {
  const { card, tint, text, muted, primary, background } = palette;
  return {
    ...baseTheme,
    cardShadow,
    colors: {
      ...baseTheme.colors,
      ...SHARED_COLORS,
      ...palette,
      // Material roles, so that Paper's own controls use the same palette.
      surface: card,
      onSurface: text,
      onBackground: text,
      surfaceVariant: tint,
      onSurfaceVariant: muted,
      primaryContainer: tint,
      onPrimaryContainer: text,
      secondary: primary,
      secondaryContainer: tint,
      onSecondaryContainer: primary,
      outline: muted,
      outlineVariant: tint,
      inverseSurface: text,
      inverseOnSurface: background,
      inversePrimary: tint,
      elevation: {
        level0: SHARED_COLORS.transparent,
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const THEMES = {
  light: buildTheme(
    MD3LightTheme,
    LIGHT_PALETTE,
    '0 1px 4px rgba(11, 21, 51, 0.08)',
  ),
  dark: buildTheme(MD3DarkTheme, DARK_PALETTE, '0 1px 4px rgba(0, 0, 0, 0.3)'),
};
