import { useTheme } from 'react-native-paper';

import type { Palette } from './palette';
import type { PaletteTheme } from './paperTheme';

/** The theme's colours under the app's own names, with those that Material has no role for. */
export const usePalette = (): Palette => useTheme<PaletteTheme>().palette;
