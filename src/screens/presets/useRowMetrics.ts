import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRID_GUTTER, useCardGrid } from '../../components/useCardGrid';
import type { RowMetrics } from '../../presets/justifiedRows';

const MAX_WINDOW_HEIGHT_FRACTION = 0.6;

/** Sizes the library's rows so that a square picture is about as large as the Gallery's. */
export function useRowMetrics(): RowMetrics {
  const { columnCount, contentPadding } = useCardGrid();
  const { left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const gridWidth = width - left - right - 2 * contentPadding.paddingHorizontal;

  return useMemo(
    () => ({
      width: gridWidth - GRID_GUTTER,
      gap: GRID_GUTTER,
      targetShortEdge: gridWidth / columnCount - GRID_GUTTER,
      maxHeight: height * MAX_WINDOW_HEIGHT_FRACTION,
    }),
    [gridWidth, columnCount, height],
  );
}
