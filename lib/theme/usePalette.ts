import { createContext, use } from 'react';

import type { Palette } from './palette';

export const PaletteContext = createContext<Palette | null>(null);

export function usePalette(): Palette {
  const palette = use(PaletteContext);
  if (!palette) throw new Error('A themed part was drawn outside the theme');
  return palette;
}
