import type { EdgeInsets } from 'react-native-safe-area-context';
import { FLOATING_BAR_HEIGHT } from '../../components/FloatingBar';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import type { Rect, Size } from '../../utils/geometry';

export const CONTRAST_CARD_HEIGHT = 74;
/** The height of the browser's tool bar above the artwork, and of the page below it. */
export const BROWSER_EDGE_HEIGHT = 36;

/** In a landscape window the scene bar and the contrast card share one row. */
export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Returns the part of the window that the preview's controls do not cover. */
export function getFreeRect(windowSize: Size, insets: EdgeInsets): Rect {
  const cornerButtonExtent = MIN_TOUCH_SIZE + 2 * SPACING.md;
  const cardExtent = CONTRAST_CARD_HEIGHT + 2 * SPACING.md;
  const margins = isLandscape(windowSize)
    ? { side: cornerButtonExtent, top: SPACING.md, bottom: cardExtent }
    : {
        side: SPACING.md,
        top: cornerButtonExtent,
        bottom: cardExtent + SPACING.sm + FLOATING_BAR_HEIGHT,
      };
  const x = insets.left + margins.side;
  const y = insets.top + margins.top;
  return {
    x,
    y,
    width: windowSize.width - x - insets.right - margins.side,
    height: windowSize.height - y - insets.bottom - margins.bottom,
  };
}
