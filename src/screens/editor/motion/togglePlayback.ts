import { updateMotion } from '../../../edits/motion';
import type { Editor } from '../editorContext';

/** Turns motion on as one undo step. Does nothing if it is on. */
export function enableMotion(editor: Editor): void {
  editor.applyEdit('Motion on', project =>
    updateMotion(project, { enabled: true }),
  );
}

export function togglePlayback(editor: Editor): void {
  const { isPlaying } = editor.store.getState();
  if (!isPlaying) {
    enableMotion(editor);
  }
  editor.setPlaying(!isPlaying);
}
