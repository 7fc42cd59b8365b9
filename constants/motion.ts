export const SHORT_DURATION_MS = 120;
export const STANDARD_DURATION_MS = 300;
export const LONG_DURATION_MS = 700;

/** The longest interval between the two touches of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
