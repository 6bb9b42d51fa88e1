import { canAddFold } from '../../../../edits/folds';
import { useEditor, useEditorState } from '../../editorContext';
import { getSelectedFold, type EditorState } from '../../editorStore';
import { usePanelShape } from '../../usePanelShape';
import { ControlGroup, SectionBody, SectionHint } from '../../SectionLayout';
import { FoldControls } from './FoldControls';
import { getFoldName } from './foldName';
import { FoldPicker } from './FoldPicker';
import { FOLD_LIMIT_MESSAGE } from './useFoldActions';

function getHint({ project, isDrawingFold }: EditorState): string {
  if (isDrawingFold) {
    return 'Draw a line on the canvas for a curve, or a loop for a ring.';
  }
  if (!canAddFold(project)) {
    return FOLD_LIMIT_MESSAGE;
  }
  return project.folds.length === 0
    ? 'A fold is an edge that colours do not cross. Tap one to add it.'
    : 'Tap a fold to edit it. Double-tap a curve to add a handle.';
}

/** A short panel shows the new folds or the selected one; a tall inspector shows both. */
export function FoldSection() {
  const { selectFold } = useEditor();
  const folds = useEditorState(state => state.project.folds);
  const fold = useEditorState(getSelectedFold);
  const hint = useEditorState(getHint);
  const { isTall } = usePanelShape();

  return (
    <SectionBody>
      {(isTall || !fold) && (
        <ControlGroup icon="add" title="Add fold">
          <FoldPicker />
          <SectionHint>{hint}</SectionHint>
        </ControlGroup>
      )}
      {fold && (
        <ControlGroup icon="options" title={getFoldName(folds, fold)}>
          <FoldControls
            fold={fold}
            onAdd={isTall ? undefined : () => selectFold(null)}
          />
        </ControlGroup>
      )}
    </SectionBody>
  );
}
