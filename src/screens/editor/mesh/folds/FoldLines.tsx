import { useDerivedValue } from 'react-native-reanimated';
import { useEditor, useEditorState } from '../../editorContext';
import { GuideLines } from '../../stage/GuideLines';
import { useStage } from '../../stage/stageContext';
import { getStageOutline } from './foldTargets';

/** Returns the outlines of the selected fold, or those of all the others. */
function useOutlines(isSelected: boolean) {
  const { liveProject } = useEditor();
  const { mapping } = useStage();
  const selectedFoldId = useEditorState(state => state.selectedFoldId);
  return useDerivedValue(() => {
    const project = liveProject.get();
    return project.folds
      .filter(fold => (fold.id === selectedFoldId) === isSelected)
      .map(fold => getStageOutline(project, fold, mapping.get()));
  });
}

/** Traces every fold, so that a soft or faint edge can be found too. */
export function FoldLines() {
  const { artworkRect } = useStage();
  const otherOutlines = useOutlines(false);
  const selectedOutlines = useOutlines(true);
  return (
    <GuideLines
      layers={[
        { polylines: otherOutlines, lineStyle: 'dotted', clip: artworkRect },
        { polylines: selectedOutlines, lineStyle: 'dashed' },
      ]}
    />
  );
}
