import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useEditor, useEditorState } from '../../editorContext';
import { GuideLines } from '../../stage/GuideLines';
import { useStage } from '../../stage/stageContext';
import { isTargetOfFold } from './foldHandleLayout';
import { getStageOutline } from './foldTargets';

interface FoldLinesProps {
  /** The id of the handle under the finger. */
  grabbedId: DerivedValue<string | null>;
}

/** Returns the outlines of the dragged or else the selected fold, or those of all the others. */
function useOutlines(isActive: boolean, { grabbedId }: FoldLinesProps) {
  const { liveProject } = useEditor();
  const { mapping, isDragging } = useStage();
  const selectedFoldId = useEditorState(state => state.selectedFoldId);
  return useDerivedValue(() => {
    const project = liveProject.get();
    // Skia strokes every dot again in each frame, which takes longer than planning the picture.
    if (isDragging.get() && !isActive) {
      return [];
    }
    const targetId = isDragging.get() ? grabbedId.get() : null;
    const draggedFold = project.folds.find(
      fold => targetId && isTargetOfFold(targetId, fold),
    );
    const activeFoldId = draggedFold?.id ?? selectedFoldId;
    return project.folds
      .filter(fold => (fold.id === activeFoldId) === isActive)
      .map(fold => getStageOutline(project, fold, mapping.get()));
  });
}

/** Traces every fold, so that a soft or faint edge can be found too. A drag traces only the fold that it moves. */
export function FoldLines(props: FoldLinesProps) {
  const { artworkRect } = useStage();
  const otherOutlines = useOutlines(false, props);
  const activeOutlines = useOutlines(true, props);
  return (
    <GuideLines
      layers={[
        { polylines: otherOutlines, lineStyle: 'dotted', clip: artworkRect },
        { polylines: activeOutlines, lineStyle: 'dashed' },
      ]}
    />
  );
}
