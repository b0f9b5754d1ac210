import { StyleSheet } from 'react-native';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Palette } from './palette';
import { RADIUS, TYPOGRAPHY } from './tokens';

export type PaletteTheme = MD3Theme & { palette: Palette };

// With no family or line height, text takes the system font and its own spacing.
const fonts = {
  ...DefaultTheme.fonts,
  ...StyleSheet.create({ ...TYPOGRAPHY, bodyLarge: TYPOGRAPHY.titleMedium, default: {} }),
} as MD3Theme['fonts'];

/** Every Material role is mapped: one left out would show Paper's lavender. */
export function createPaperTheme(palette: Palette): PaletteTheme {
  const { page, card, line, subtle, text, muted, accent, control, onControl, danger, scrim } =
    palette;
  return {
    ...DefaultTheme,
    palette,
    fonts,
    dark: palette.dark,
    roundness: RADIUS / 4,
    colors: {
      primary: accent,
      onPrimary: card,
      primaryContainer: control,
      onPrimaryContainer: onControl,
      secondary: accent,
      onSecondary: card,
      secondaryContainer: subtle,
      onSecondaryContainer: text,
      tertiary: accent,
      onTertiary: card,
      tertiaryContainer: subtle,
      onTertiaryContainer: text,
      error: danger,
      onError: card,
      errorContainer: subtle,
      onErrorContainer: danger,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: subtle,
      onSurfaceVariant: muted,
      surfaceDisabled: line,
      onSurfaceDisabled: muted,
      outline: line,
      outlineVariant: line,
      inverseSurface: text,
      inverseOnSurface: page,
      inversePrimary: page,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
