import { createContext } from 'react';
import { MAX_COMPACT_FONT_SCALE, REGULAR_LAYOUT_MIN_WIDTH } from './tokens';

const MAX_NARROW_FONT_SCALE = 1.1;

/** Returns the largest scale of text whose space cannot grow, in a window or panel of `width`. */
export function getCompactFontScale(width: number): number {
  return width < REGULAR_LAYOUT_MIN_WIDTH
    ? MAX_NARROW_FONT_SCALE
    : MAX_COMPACT_FONT_SCALE;
}

export const CompactFontScaleContext = createContext(MAX_COMPACT_FONT_SCALE);
