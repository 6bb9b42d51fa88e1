import { isFreeForm } from '../../../../edits/meshGrid';
import { useEditorState } from '../../editorContext';

/** Names the grid's size, or says that the mesh has left its grid. */
export function useGridLabel(): string {
  return useEditorState(({ project }) =>
    isFreeForm(project)
      ? 'Free-form'
      : `${project.meshCols}×${project.meshRows}`,
  );
}
