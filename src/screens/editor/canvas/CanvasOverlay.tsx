import { useEditorState } from '../editorContext';
import { ZoomableSurface } from '../stage/ZoomableSurface';
import { ReframeOverlay } from './ReframeOverlay';

/** Fingers reframe the design in the Reframe section, and zoom the view in the others. */
export function CanvasOverlay() {
  const section = useEditorState(state => state.canvasSection);
  return section === 'reframe' ? <ReframeOverlay /> : <ZoomableSurface />;
}
