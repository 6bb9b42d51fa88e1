import { updateMotion } from '../../../edits/motion';
import type { Editor } from '../editorContext';

/** Pauses or plays. Playing turns motion on, as one undo step, if it is off. */
export function togglePlayback(editor: Editor): void {
  const { isPlaying } = editor.store.getState();
  if (!isPlaying) {
    editor.applyEdit('Motion on', updateMotion({ enabled: true }));
  }
  editor.setPlaying(!isPlaying);
}
