import { useWindowDimensions } from 'react-native';
import { getEditorLayout } from './editorLayout';

const MIN_TALL_WINDOW_HEIGHT = 680;

/** True where a tool panel has room to show everything at once, as on a tablet. */
export function useIsTallInspector(): boolean {
  const window = useWindowDimensions();
  return (
    getEditorLayout(window).kind === 'inspector' &&
    window.height >= MIN_TALL_WINDOW_HEIGHT
  );
}
