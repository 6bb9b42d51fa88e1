import type { EffectLayer } from '../../../document/types';
import { canAddLayer, findLayer } from '../../../edits/effectLayers';
import type { EditorState, EffectsPage } from '../editorStore';

export function getSelectedLayer(state: EditorState): EffectLayer | undefined {
  return findLayer(state.project, state.selectedLayerId);
}

/** Returns the selected page, unless an edit or an undo has left it nothing to show. */
export function getEffectsPage(state: EditorState): EffectsPage {
  const { project, effectsPage } = state;
  if (project.effects.length === 0) {
    return 'picker';
  }
  if (effectsPage === 'picker') {
    return canAddLayer(project) ? 'picker' : 'list';
  }
  return getSelectedLayer(state) ? effectsPage : 'list';
}
