import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

const PANEL_WIDTH = { stacked: 540, sideBySide: 780 };
/** Of the content and the footer together. */
const MAX_BODY_HEIGHT = { narrow: 720, wide: 820, sideBySide: 520 };
/** A wide window below this height puts the preview beside the options. */
const MIN_STACKED_WINDOW_HEIGHT = 700;
/** The sheet's header and margins. */
const SHEET_CHROME_HEIGHT = 118;

/** The sheet keeps one height through every step: the preview gives way as the footer grows. */
export function useExportLayout() {
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isSideBySide = isWide && windowHeight < MIN_STACKED_WINDOW_HEIGHT;
  const stackedVariant = isWide ? 'wide' : 'narrow';
  const bodyHeight = Math.min(
    windowHeight - insets.top - insets.bottom - SHEET_CHROME_HEIGHT,
    MAX_BODY_HEIGHT[isSideBySide ? 'sideBySide' : stackedVariant],
  );
  return {
    isSideBySide,
    panelWidth: PANEL_WIDTH[isSideBySide ? 'sideBySide' : 'stacked'],
    minHeight: bodyHeight - (footerSize?.height ?? MIN_TOUCH_SIZE),
    handleFooterLayout,
  };
}
