/** The longest pause between the two taps of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 340;

/** The farthest that the second tap lands from the first, in points. */
export const DOUBLE_TAP_RADIUS = 32;
