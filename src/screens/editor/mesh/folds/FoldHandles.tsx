import { StyleSheet, View } from 'react-native';
import type { Fold, Project } from '../../../../document/types';
import { findFold } from '../../../../edits/folds';
import { useEditorState } from '../../editorContext';
import { StageHandle } from '../../stage/StageHandle';
import type { StageMapping } from '../../stage/stageMapping';
import type { Handles } from '../../stage/useHandles';
import { getFoldTargets, type FoldTarget } from './foldHandleLayout';
import { getFoldName } from './foldName';

function createTargetGetter(foldId: string, targetIndex: number) {
  return (project: Project, mapping: StageMapping) => {
    'worklet';
    const fold = findFold(project, foldId);
    return fold && getFoldTargets(project, fold, mapping)[targetIndex];
  };
}

interface HandleSetProps {
  handles: Handles<FoldTarget>;
  fold: Fold;
  name: string;
}

function HandleSet({ handles, fold, name }: HandleSetProps) {
  const isSelected = useEditorState(state => state.selectedFoldId === fold.id);
  const isCurve = fold.shape === 'curve';
  const shapeLabels = isCurve
    ? fold.handles.map((_, index) => `${name} handle ${index + 1}`)
    : [`${name} size`];

  return (
    <>
      <StageHandle
        handles={handles}
        label={name}
        getTarget={createTargetGetter(fold.id, 0)}
        icon="move"
        isSelected={isSelected}
        doubleTapLabel={isCurve ? 'Add a handle' : undefined}
      />
      {isSelected &&
        shapeLabels.map((label, index) => (
          <StageHandle
            key={index}
            handles={handles}
            label={label}
            getTarget={createTargetGetter(fold.id, index + 1)}
            doubleTapLabel={isCurve ? 'Remove this handle' : undefined}
          />
        ))}
    </>
  );
}

export function FoldHandles({ handles }: { handles: Handles<FoldTarget> }) {
  const folds = useEditorState(state => state.project.folds);
  return (
    <View role="radiogroup" aria-label="Folds" style={StyleSheet.absoluteFill}>
      {folds.map(fold => (
        <HandleSet
          key={fold.id}
          handles={handles}
          fold={fold}
          name={getFoldName(folds, fold)}
        />
      ))}
    </View>
  );
}
