import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { SPACING } from '../theme/tokens';
import { FLOATING_BAR_HEIGHT } from './FloatingBar';

/** Space between cards. Every row of a grid, headers too, is inset by half of it. */
export const GRID_GUTTER = 12;

const TARGET_CARD_WIDTH = 210;
const MIN_COLUMN_COUNT = 2;

/** Returns the column count and content padding of a page under the tab bar. */
export function useCardGrid() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pageInset = useIsWideLayout() ? SPACING.xl : SPACING.md;

  return {
    columnCount: Math.max(
      MIN_COLUMN_COUNT,
      Math.round((width - 2 * pageInset) / TARGET_CARD_WIDTH),
    ),
    contentPadding: {
      paddingHorizontal: pageInset - GRID_GUTTER / 2,
      paddingTop: insets.top > 0 ? SPACING.xs : SPACING.md,
      paddingBottom:
        Math.max(insets.bottom, SPACING.md) + FLOATING_BAR_HEIGHT + SPACING.md,
    },
  };
}
