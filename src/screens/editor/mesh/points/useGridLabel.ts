import { isFreeForm } from '../../../../edits/meshGrid';
import { useEditorState } from '../../editorContext';

/** Names the grid's size, or says that the mesh has left its grid. */
export function useGridLabel(): { short: string; full: string } {
  const size = useEditorState(({ project }) =>
    isFreeForm(project) ? null : `${project.meshCols}×${project.meshRows}`,
  );
  return { short: size ?? 'Free', full: size ?? 'Free-form' };
}
