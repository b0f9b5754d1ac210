import { Platform, StyleSheet } from 'react-native';

import { GAP, ROW_INSETS } from '@/lib/theme/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  /** Two ends of a line. The second drops below when large text leaves no room. */
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  stack: { gap: 8 },
  center: { alignItems: 'center', gap: 2 },
  inset: { ...ROW_INSETS, gap: 4 },
  /** Leaves a browser only the vertical scroll, and stops a drag from selecting text. */
  dragsSideways: Platform.select<object>({
    web: { touchAction: 'pan-y', userSelect: 'none' },
    default: {},
  }),
  digits: { fontVariant: ['tabular-nums'] },
});
