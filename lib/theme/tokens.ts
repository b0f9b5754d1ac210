export const RADIUS = 20;
export const GUTTER = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 480;
export const TAB_BAR_HEIGHT = 56;
/** The floating button with its margins: what a list leaves free at its foot. */
export const FAB_CLEARANCE = 88;

export const ROW_INSETS = { paddingHorizontal: 14, paddingVertical: 12 } as const;
export const FLOATING_SHADOW = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)' } as const;

export const TYPOGRAPHY = {
  titleLarge: { fontSize: 22, fontWeight: '700' },
  titleMedium: { fontSize: 17, fontWeight: '600' },
  titleSmall: { fontSize: 16, fontWeight: '600' },
  bodyMedium: { fontSize: 15, fontWeight: '400' },
  labelLarge: { fontSize: 14, fontWeight: '600' },
  bodySmall: { fontSize: 13, fontWeight: '400' },
  labelSmall: { fontSize: 11, fontWeight: '500' },
} as const;

/** How long a figure or a shape takes to reach its new value. */
export const MOTION_MS = 350;
