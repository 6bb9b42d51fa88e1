import type { Position } from '../../../../utils/geometry';
import { useEditor, useEditorState } from '../../editorContext';
import { GuideFade } from '../../stage/GuideFade';
import { useHandles } from '../../stage/useHandles';
import { ZoomableSurface } from '../../stage/ZoomableSurface';
import type { FoldTarget } from './foldHandleLayout';
import { FoldHandles } from './FoldHandles';
import { FoldLines } from './FoldLines';
import { findFoldTarget, moveFoldTarget } from './foldTargets';
import { PointMarkers } from './PointMarkers';
import { useFoldActions } from './useFoldActions';

interface FoldOverlayProps {
  /** Called for a double tap that is not on a curve. */
  onAddPoint: (position: Position) => void;
}

/** Selects, moves and shapes the folds. */
export function FoldOverlay({ onAddPoint }: FoldOverlayProps) {
  const { selectFold } = useEditor();
  const { addHandle, deleteHandle } = useFoldActions();
  const folds = useEditorState(state => state.project.folds);
  const selectedFoldId = useEditorState(state => state.selectedFoldId);

  const handleDoubleTap = (target: FoldTarget | null, position: Position) => {
    const fold = folds.find(({ id }) => id === target?.foldId);
    if (fold?.shape !== 'curve') {
      onAddPoint(position);
    } else if (target?.part === 'handle') {
      deleteHandle(fold, target.handleIndex);
    } else {
      addHandle(fold, position);
    }
  };
  const handles = useHandles<FoldTarget>({
    label: 'Move fold',
    findTarget: (project, pointer, mapping) => {
      'worklet';
      return findFoldTarget(project, pointer, mapping, selectedFoldId);
    },
    moveTarget: moveFoldTarget,
    onSelect: target => selectFold(target?.foldId ?? null),
    onDoubleTap: handleDoubleTap,
  });

  return (
    <ZoomableSurface gesture={handles.gesture}>
      {folds.length > 0 && (
        <GuideFade>
          <FoldLines grabbedId={handles.grabbedId} />
          <PointMarkers />
          <FoldHandles handles={handles} />
        </GuideFade>
      )}
    </ZoomableSurface>
  );
}
