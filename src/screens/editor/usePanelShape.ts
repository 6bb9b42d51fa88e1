import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useEditorLayout } from './editorLayout';

const MIN_TALL_WINDOW_HEIGHT = 680;
/** At the default text size. */
const REGULAR_PANEL_SIZE = { width: 384, height: 216 };

interface PanelShape {
  /** True on a small phone, where the picker has no room for its captions. */
  isShort: boolean;
  /** True for a tablet's inspector, which shows all of a tool's controls, grouped in cards. */
  isTall: boolean;
  /** True when a row has room for its labels, but not for decoration. */
  isNarrow: boolean;
}

export function usePanelShape(): PanelShape {
  const layout = useEditorLayout();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  return {
    isShort:
      layout.kind === 'stacked' &&
      layout.panelHeight < REGULAR_PANEL_SIZE.height,
    isTall: layout.kind === 'inspector' && height >= MIN_TALL_WINDOW_HEIGHT,
    isNarrow: layout.panelWidth < REGULAR_PANEL_SIZE.width * fontScale,
  };
}
