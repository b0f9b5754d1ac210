// Importing the MD3 themes by name would bundle the whole of Paper.
import { DefaultTheme } from 'react-native-paper';

import { memoByIdentity } from '@/lib/domain/memoByIdentity';

import type { Palette } from './palette';
import { RADIUS } from './tokens';

/**
 * Every Material role is mapped: one left out would show Paper's lavender.
 * It is passed to each Paper part, since a provider would load Paper before the first frame.
 */
export const paperThemeFor = memoByIdentity((palette: Palette): typeof DefaultTheme => {
  const { page, card, line, wash, text, muted, accent, control, onControl, danger, scrim } =
    palette;
  return {
    ...DefaultTheme,
    dark: palette.dark,
    roundness: RADIUS / 4,
    colors: {
      primary: accent,
      onPrimary: card,
      primaryContainer: control,
      onPrimaryContainer: onControl,
      secondary: accent,
      onSecondary: card,
      secondaryContainer: wash,
      onSecondaryContainer: text,
      tertiary: accent,
      onTertiary: card,
      tertiaryContainer: wash,
      onTertiaryContainer: text,
      error: danger,
      onError: card,
      errorContainer: wash,
      onErrorContainer: danger,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: wash,
      onSurfaceVariant: muted,
      surfaceDisabled: wash,
      onSurfaceDisabled: muted,
      outline: muted,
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
});
