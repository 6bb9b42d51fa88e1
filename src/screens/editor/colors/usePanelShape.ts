import { useWindowDimensions } from 'react-native';
import { getEditorLayout } from '../editorLayout';

const TALL_WINDOW_HEIGHT = 600;
/** At the default text size. */
const REGULAR_PANEL_WIDTH = 384;
const REGULAR_PANEL_HEIGHT = 216;

interface PanelShape {
  /** True on a small phone, where the picker has no room for its captions. */
  isShort: boolean;
  /** True for a tablet's inspector, which has room to stack controls. */
  isTall: boolean;
  /** True when a row has room for its labels, but not for decoration. */
  isNarrow: boolean;
}

export function usePanelShape(): PanelShape {
  const { width, height, fontScale } = useWindowDimensions();
  const layout = getEditorLayout({ width, height });
  return {
    isShort:
      layout.kind === 'stacked' && layout.panelHeight < REGULAR_PANEL_HEIGHT,
    isTall: layout.kind === 'inspector' && height >= TALL_WINDOW_HEIGHT,
    isNarrow: layout.panelWidth < REGULAR_PANEL_WIDTH * fontScale,
  };
}
