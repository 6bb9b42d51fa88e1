export const SPACING = { xs: 4, sm: 8, md: 14, lg: 20, xl: 28 };

export const RADIUS = { badge: 8, control: 13, card: 20, bar: 22, sheet: 24 };

export const DURATION_MS = { press: 150, enter: 280 };

export const FONT_FAMILY = {
  display: 'SpaceGrotesk-Bold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
};

export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.4;
/** A window or panel below this width is narrow. */
export const REGULAR_LAYOUT_MIN_WIDTH = 360;
export const WIDE_LAYOUT_MIN_WIDTH = 700;
export const MAX_FONT_SCALE = 1.6;
/** For titles, which are large already, and for text in a space that cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
