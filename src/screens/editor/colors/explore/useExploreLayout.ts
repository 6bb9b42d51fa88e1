import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ASPECT_RATIO_VALUES,
  type AspectRatio,
} from '../../../../document/aspectRatio';
import { CANDIDATE_COUNT } from '../../../../edits/candidates';
import { useIsWideLayout } from '../../../../hooks/useIsWideLayout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme/tokens';
import { findMaxBy } from '../../../../utils/aggregate';
import { fitAspectInside, type Size } from '../../../../utils/geometry';

export const TILE_GAP = SPACING.sm;
const COLUMN_COUNTS = [3, 5];
const PANEL_WIDTH = { windowFraction: 0.9, min: 400, max: 760 };
/** The sheet's header, kind selector, footer and margins. */
const SHEET_CHROME_HEIGHT = 210;

export interface ExploreLayout {
  tileSize: Size;
  gridWidth: number;
  panelWidth: number;
}

/** Returns the largest tiles that show every candidate without scrolling. */
export function useExploreLayout(aspectRatio: AspectRatio): ExploreLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxPanelWidth = useIsWideLayout()
    ? Math.min(
        (width - insets.left - insets.right) * PANEL_WIDTH.windowFraction,
        PANEL_WIDTH.max,
      )
    : width;
  const availableWidth = maxPanelWidth - 2 * SPACING.md;
  const availableHeight =
    height - insets.top - insets.bottom - SHEET_CHROME_HEIGHT;

  const layouts = COLUMN_COUNTS.map(columnCount => {
    const rowCount = Math.ceil(CANDIDATE_COUNT / columnCount);
    const fitted = fitAspectInside(ASPECT_RATIO_VALUES[aspectRatio], {
      width: (availableWidth + TILE_GAP) / columnCount - TILE_GAP,
      height: (availableHeight + TILE_GAP) / rowCount - TILE_GAP,
    });
    const tileSize = {
      width: Math.max(Math.floor(fitted.width), MIN_TOUCH_SIZE),
      height: Math.max(Math.floor(fitted.height), MIN_TOUCH_SIZE),
    };
    const gridWidth = columnCount * (tileSize.width + TILE_GAP) - TILE_GAP;
    const panelWidth = Math.max(gridWidth + 2 * SPACING.md, PANEL_WIDTH.min);
    return { tileSize, gridWidth, panelWidth };
  });
  return findMaxBy(layouts, layout => layout.tileSize.width);
}
