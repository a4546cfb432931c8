import { DefaultTheme as NavigationLightTheme } from '@react-navigation/native';
// Paper's Babel plug-in cannot map the name MD3LightTheme and would import the whole library.
import { configureFonts, DefaultTheme as MD3LightTheme } from 'react-native-paper';
import { colors } from './colors.js';
import { fonts } from './typography.js';

const ELEVATION_LEVELS = ['level1', 'level2', 'level3', 'level4', 'level5'];

export const materialTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentTint,
    onPrimaryContainer: colors.accent,
    secondaryContainer: colors.accentTint,
    onSecondaryContainer: colors.accent,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.fill,
    onSurface: colors.ink,
    onSurfaceVariant: colors.inkMuted,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      ...Object.fromEntries(ELEVATION_LEVELS.map((level) => [level, colors.card])),
    },
  },
};

export const navigatorTheme = {
  ...NavigationLightTheme,
  colors: {
    ...NavigationLightTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.ink,
    border: colors.divider,
  },
};
