import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatViewColor } from '../../../../color/viewColor';
import type { MeshPoint, Project } from '../../../../document/types';
import { useEditorState } from '../../editorContext';
import { StageHandle } from '../../stage/StageHandle';
import type { Handles } from '../../stage/useHandles';

function getPointFill(point: MeshPoint): string {
  'worklet';
  return formatViewColor(point.color);
}

interface PointHandleProps {
  handles: Handles<MeshPoint>;
  index: number;
}

const PointHandle = memo(function PointHandle({
  handles,
  index,
}: PointHandleProps) {
  const isSelected = useEditorState(
    state => state.project.points[index]?.id === state.selectedPointId,
  );
  const getPoint = useCallback(
    (project: Project) => {
      'worklet';
      return project.points[index];
    },
    [index],
  );
  return (
    <StageHandle
      handles={handles}
      label={`Point ${index + 1}`}
      getTarget={getPoint}
      getFill={getPointFill}
      isSelected={isSelected}
    />
  );
});

export function PointHandles({ handles }: { handles: Handles<MeshPoint> }) {
  const pointCount = useEditorState(state => state.project.points.length);
  return (
    <View
      role="radiogroup"
      aria-label="Mesh points"
      style={StyleSheet.absoluteFill}
    >
      {Array.from({ length: pointCount }, (_, index) => (
        <PointHandle key={index} handles={handles} index={index} />
      ))}
    </View>
  );
}
