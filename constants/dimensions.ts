/** Margins, paddings and gaps, in dp. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** Corner radii, in dp. */
export const RADIUS = { key: 8, button: 12, card: 16, sheet: 24, full: 999 } as const;

/** Height of the darker bottom edge of buttons and keys. */
export const EDGE_HEIGHT_DP = 3;

export const MIN_TOUCH_TARGET_DP = 44;
export const MAX_READING_WIDTH_DP = 640;
export const MAX_CONTENT_WIDTH_DP = 1120;

/** Minimum length of a tablet window's shorter side. */
export const TABLET_BREAKPOINT_DP = 600;

/** Windows lower than this use tighter spacing and smaller artwork. */
export const COMPACT_HEIGHT_BREAKPOINT_DP = 700;
