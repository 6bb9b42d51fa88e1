import type { MeshPoint, Project } from '../../../../document/types';
import { movePoint } from '../../../../edits/meshPoints';
import type { Position } from '../../../../utils/geometry';
import {
  findHandleAt,
  getHandlePosition,
  toCompositionPosition,
  type StageMapping,
} from '../../stage/stageMapping';

/** The target lies where its handle is shown, so a drag brings a docked point to the finger. */
export function findPointTarget(
  project: Project,
  pointer: Position,
  mapping: StageMapping,
): MeshPoint | null {
  'worklet';
  const point = findHandleAt(project.points, pointer, mapping);
  return (
    point && {
      ...point,
      ...toCompositionPosition(getHandlePosition(point, mapping), mapping),
    }
  );
}

export function movePointTarget(
  project: Project,
  point: MeshPoint,
  position: Position,
): Project {
  'worklet';
  return movePoint(project, point.id, position);
}
