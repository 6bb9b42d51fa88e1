import { useWindowDimensions } from 'react-native';
import { getEditorLayout } from '../editorLayout';

const TALL_WINDOW_HEIGHT = 600;
/** At the default text size. */
const REGULAR_PANEL_WIDTH = 384;

interface PanelShape {
  /** True for a tablet's inspector, which has room to stack controls. */
  isTall: boolean;
  /** True when a row has room for its labels, but not for decoration. */
  isNarrow: boolean;
}

export function usePanelShape(): PanelShape {
  const { width, height, fontScale } = useWindowDimensions();
  const { kind, panelWidth } = getEditorLayout({ width, height });
  return {
    isTall: kind === 'inspector' && height >= TALL_WINDOW_HEIGHT,
    isNarrow: panelWidth < REGULAR_PANEL_WIDTH * fontScale,
  };
}
