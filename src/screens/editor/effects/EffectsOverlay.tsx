import { useEditorState } from '../editorContext';
import { ZoomableSurface } from '../stage/ZoomableSurface';
import { AreaOverlay } from './area/AreaOverlay';
import { getEffectsPage, getSelectedLayer } from './effectsState';

export function EffectsOverlay() {
  const page = useEditorState(getEffectsPage);
  const layer = useEditorState(getSelectedLayer);
  return page === 'area' && layer?.area ? (
    <AreaOverlay layerId={layer.id} shape={layer.area.shape} />
  ) : (
    <ZoomableSurface />
  );
}
