import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH, GUTTER } from '@/lib/theme/tokens';

/** The width between the gutters, known without waiting for a layout pass. */
export const useColumnWidth = (): number =>
  Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GUTTER;

/** The width inside a padded card, less its outline. */
export const useCardWidth = (): number => useColumnWidth() - 2 * GUTTER - 2;
