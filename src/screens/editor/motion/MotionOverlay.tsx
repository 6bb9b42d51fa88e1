import { StyleSheet, View } from 'react-native';
import type { Project } from '../../../document/types';
import { useEditor, useEditorState } from '../editorContext';
import { getSelectedFold } from '../editorStore';
import { FoldLines } from '../mesh/folds/FoldLines';
import { getFoldName } from '../mesh/folds/foldName';
import { PointHandles } from '../mesh/points/PointHandles';
import { StageHandle } from '../stage/StageHandle';
import type { StageMapping } from '../stage/stageMapping';
import { useHandles, type Handles } from '../stage/useHandles';
import { ZoomableSurface } from '../stage/ZoomableSurface';
import { MotionPath } from './MotionPath';
import {
  findMotionTarget,
  getMotionTarget,
  moveMotionTarget,
  type MotionTarget,
} from './motionTargets';
import { PinMarkers } from './PinMarkers';

/** One handle for each fold. Those that shape it are in the Mesh tab. */
function WholeFoldHandles({ handles }: { handles: Handles<MotionTarget> }) {
  const folds = useEditorState(state => state.project.folds);
  const selectedFoldId = useEditorState(state => state.selectedFoldId);
  return (
    <View role="radiogroup" aria-label="Folds" style={StyleSheet.absoluteFill}>
      {folds.map(fold => (
        <StageHandle
          key={fold.id}
          handles={handles}
          label={getFoldName(folds, fold)}
          getTarget={(project: Project, mapping: StageMapping) => {
            'worklet';
            return getMotionTarget(project, fold.id, mapping);
          }}
          icon="move"
          isSelected={fold.id === selectedFoldId}
        />
      ))}
    </View>
  );
}

/** Selects and drags points and folds, and shows their paths and pins. */
export function MotionOverlay() {
  const { selectPoint, selectFold } = useEditor();
  const hasFolds = useEditorState(state => state.project.folds.length > 0);
  const selectedFold = useEditorState(getSelectedFold);
  const selectTarget = (target: MotionTarget | null) =>
    target && 'foldId' in target
      ? selectFold(target.foldId)
      : selectPoint(target?.id ?? null);
  const handles = useHandles({
    label: hasFolds ? 'Move' : 'Move point',
    findTarget: findMotionTarget,
    moveTarget: moveMotionTarget,
    onSelect: selectTarget,
    onDoubleTap: selectTarget,
  });

  return (
    <ZoomableSurface gesture={handles.gesture}>
      {selectedFold && <FoldLines grabbedId={handles.grabbedId} />}
      <MotionPath />
      <PinMarkers />
      {hasFolds && <WholeFoldHandles handles={handles} />}
      <PointHandles handles={handles} />
    </ZoomableSurface>
  );
}
