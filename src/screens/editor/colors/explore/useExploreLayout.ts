import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ASPECT_RATIO_VALUES,
  type AspectRatio,
} from '../../../../document/aspectRatio';
import { useFontScale } from '../../../../hooks/useFontScale';
import { useIsWideLayout } from '../../../../hooks/useIsWideLayout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme/tokens';
import { findMaxBy } from '../../../../utils/aggregate';
import type { Size } from '../../../../utils/geometry';

export const TILE_GAP = SPACING.sm;
export const MAX_TILE_COUNT = 10;
const GRIDS = [
  { columnCount: 3, rowCount: 3 },
  { columnCount: 2, rowCount: 5 },
  { columnCount: 5, rowCount: 2 },
];
/** Leaves most of a tile clear of its corner button. Below it, the grid scrolls. */
const MIN_TILE_AREA = 5 * MIN_TOUCH_SIZE ** 2;
/** At the default text size. */
const MIN_REGULAR_PANEL_WIDTH = 360;
const PANEL_WIDTH = { windowFraction: 0.9, min: 400, max: 980 };
/** The sheet's header, kind selector, footer and margins. */
const SHEET_CHROME_HEIGHT = 210;

interface ExploreLayout {
  tileCount: number;
  tileSize: Size;
  gridWidth: number;
  panelWidth: number;
  isCompact: boolean;
}

/** Returns the largest tiles that fill a whole grid. */
export function useExploreLayout(aspectRatio: AspectRatio): ExploreLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const isWide = useIsWideLayout();
  const aspect = ASPECT_RATIO_VALUES[aspectRatio];
  const maxPanelWidth = isWide
    ? Math.min(
        (width - insets.left - insets.right) * PANEL_WIDTH.windowFraction,
        PANEL_WIDTH.max,
      )
    : width;
  const availableWidth = maxPanelWidth - 2 * SPACING.md;
  const availableHeight =
    height - insets.top - insets.bottom - SHEET_CHROME_HEIGHT;

  const getColumnWidth = (columnCount: number) =>
    (availableWidth + TILE_GAP) / columnCount - TILE_GAP;
  const getFittedWidth = ({ columnCount, rowCount }: (typeof GRIDS)[number]) =>
    Math.min(
      getColumnWidth(columnCount),
      ((availableHeight + TILE_GAP) / rowCount - TILE_GAP) * aspect,
    );
  const grid = findMaxBy(GRIDS, getFittedWidth);
  const minWidth = Math.min(
    Math.sqrt(MIN_TILE_AREA * aspect),
    getColumnWidth(grid.columnCount),
  );
  const tileWidth = Math.floor(Math.max(getFittedWidth(grid), minWidth));
  const gridWidth = grid.columnCount * (tileWidth + TILE_GAP) - TILE_GAP;
  const panelWidth = isWide
    ? Math.max(gridWidth + 2 * SPACING.md, PANEL_WIDTH.min)
    : width;
  return {
    tileCount: grid.columnCount * grid.rowCount,
    tileSize: { width: tileWidth, height: Math.floor(tileWidth / aspect) },
    gridWidth,
    panelWidth,
    isCompact: panelWidth < MIN_REGULAR_PANEL_WIDTH * fontScale,
  };
}
