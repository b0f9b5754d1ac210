export const RADIUS = 20;
export const GUTTER = 16;
export const GAP = 12;
export const TOUCH = 44;
export const COLUMN_WIDTH = 480;
export const TAB_BAR_HEIGHT = 56;
/** The floating button with its margins: what a list leaves free at its foot. */
export const FAB_CLEARANCE = 88;

export const ROW_INSETS = { paddingHorizontal: 14, paddingVertical: 12 } as const;
export const FLOATING_SHADOW = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)' } as const;

export const TYPE = {
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '600' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: '600' },
  detail: { fontSize: 13, fontWeight: '400' },
  tiny: { fontSize: 11, fontWeight: '500' },
} as const;
