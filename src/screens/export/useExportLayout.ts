import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

const PANEL_WIDTH = { stacked: 540, sideBySide: 780 };
const MAX_CONTENT_HEIGHT = { narrow: 620, wide: 720, sideBySide: 400 };
/** A wide window below this height puts the preview beside the options. */
const MIN_STACKED_WINDOW_HEIGHT = 700;
/** The sheet's header, footer and margins. */
const SHEET_CHROME_HEIGHT = 162;
const FOOTER_NOTICE_HEIGHT = 110;

/** The content keeps one height through every step, and the preview fills the remaining height. */
export function useExportLayout(hasFooterNotice: boolean) {
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isSideBySide = isWide && windowHeight < MIN_STACKED_WINDOW_HEIGHT;
  const stackedVariant = isWide ? 'wide' : 'narrow';
  return {
    isSideBySide,
    panelWidth: PANEL_WIDTH[isSideBySide ? 'sideBySide' : 'stacked'],
    minHeight:
      Math.min(
        windowHeight - insets.top - insets.bottom - SHEET_CHROME_HEIGHT,
        MAX_CONTENT_HEIGHT[isSideBySide ? 'sideBySide' : stackedVariant],
      ) - (hasFooterNotice ? FOOTER_NOTICE_HEIGHT : 0),
  };
}
