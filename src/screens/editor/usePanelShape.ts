import { useFontScale } from '../../hooks/useFontScale';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useEditorLayout } from './editorLayout';

/** At the default text size. */
const REGULAR_PANEL_WIDTH = 384;

interface PanelShape {
  /** True for a tablet's inspector, which shows all of a tool's controls, grouped in cards. */
  isTall: boolean;
  /** True when a row has room for its labels, but not for decoration. */
  isNarrow: boolean;
}

export function usePanelShape(): PanelShape {
  const layout = useEditorLayout();
  const isShortWindow = useIsShortWindow();
  const fontScale = useFontScale();
  return {
    isTall: layout.kind === 'inspector' && !isShortWindow,
    isNarrow: layout.panelWidth < REGULAR_PANEL_WIDTH * fontScale,
  };
}
