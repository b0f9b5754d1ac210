import { StyleSheet } from 'react-native';

import { memoByIdentity } from '@/lib/domain/memo';

import type { Palette } from './palette';
import { usePalette } from './usePalette';

/** A hook for styles built once for each theme. For parts drawn by the dozen, where inline colours add up. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const stylesFor = memoByIdentity((palette: Palette) => StyleSheet.create(build(palette)));
  return function useThemedStyles(): Styles {
    return stylesFor(usePalette());
  };
}
