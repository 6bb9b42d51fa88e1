import type { Project } from '../../../../document/types';
import { findLayer } from '../../../../edits/effectLayers';
import { updateArea } from '../../../../edits/layerAreas';
import type { LayerArea } from '../../../../effects/layerArea';
import {
  getAreaGeometry,
  placeArea,
  type AreaGeometry,
} from '../../../../render/areaGeometry';
import { getDistance, type Position } from '../../../../utils/geometry';
import {
  addVector,
  getAngle,
  getUnitVector,
  getVector,
} from '../../../../utils/vector';
import type { HandleTarget } from '../../stage/handleBehavior';
import {
  findHandleAt,
  toCompositionPosition,
  toStagePosition,
  type StageMapping,
} from '../../stage/stageMapping';
import { AREA_FIELDS, type AreaField } from './areaShapes';
import { snapAngle, snapCenter } from './areaSnapping';

// In stage points, from the centre.
const ANGLE_HANDLE_DISTANCE = 72;
const MIN_SIZE_HANDLE_DISTANCE = 30;

export interface AreaTarget extends HandleTarget {
  id: AreaField;
  layerId: string;
  mapping: StageMapping;
  /** False for a keyboard or a screen reader, whose steps a snap would undo. */
  isSnapping: boolean;
}

/** Returns the geometry of `area` in stage points. */
export function getStageGeometry(
  project: Project,
  area: LayerArea,
  { artworkRect }: StageMapping,
): AreaGeometry {
  'worklet';
  const geometry = getAreaGeometry(area, project, artworkRect);
  return { ...geometry, center: addVector(geometry.center, artworkRect) };
}

export function getAreaTargets(
  project: Project,
  layerId: string,
  mapping: StageMapping,
): AreaTarget[] {
  'worklet';
  const area = findLayer(project, layerId)?.area;
  if (!area) {
    return [];
  }
  const { center, normal, radius } = getStageGeometry(project, area, mapping);
  const positions = {
    center,
    angle: addVector(
      center,
      { x: normal.y, y: -normal.x },
      ANGLE_HANDLE_DISTANCE,
    ),
    size: addVector(center, normal, Math.max(radius, MIN_SIZE_HANDLE_DISTANCE)),
  };
  return AREA_FIELDS[area.shape].map(id => ({
    ...toCompositionPosition(positions[id], mapping),
    id,
    layerId,
    mapping,
    isSnapping: false,
  }));
}

/** A drag that starts on no handle moves the area. */
export function findAreaTarget(
  project: Project,
  layerId: string,
  pointer: Position,
  mapping: StageMapping,
): AreaTarget | null {
  'worklet';
  const targets = getAreaTargets(project, layerId, mapping);
  const target =
    findHandleAt(targets, pointer, mapping) ??
    targets.find(({ id }) => id === 'center');
  return target ? { ...target, isSnapping: true } : null;
}

/** Returns the radius at which the edge of `shape` passes through `position`. */
function getRadiusAt(
  shape: LayerArea['shape'],
  { center, normal }: AreaGeometry,
  position: Position,
): number {
  'worklet';
  const { x, y } = getVector(center, position);
  return shape === 'circle'
    ? getDistance(center, position)
    : Math.abs(x * normal.x + y * normal.y);
}

/** `position` is in stage points. */
function getAreaChanges(
  project: Project,
  area: LayerArea,
  target: AreaTarget,
  position: Position,
): Partial<LayerArea> {
  'worklet';
  const { mapping, isSnapping } = target;
  const geometry = getStageGeometry(project, area, mapping);
  switch (target.id) {
    case 'center': {
      const center = isSnapping
        ? snapCenter(project, position, mapping)
        : position;
      return { center: toCompositionPosition(center, mapping) };
    }
    case 'angle': {
      const angle = getAngle(geometry.center, position) + Math.PI / 2;
      const placement = {
        ...geometry,
        normal: getUnitVector(isSnapping ? snapAngle(angle) : angle),
      };
      return {
        angle: placeArea(area, project, mapping.artworkRect, placement).angle,
      };
    }
    case 'size': {
      const growth =
        getRadiusAt(area.shape, geometry, position) -
        getRadiusAt(area.shape, geometry, toStagePosition(target, mapping));
      const placement = { ...geometry, radius: geometry.radius + growth };
      return {
        size: placeArea(area, project, mapping.artworkRect, placement).size,
      };
    }
  }
}

export function moveAreaTarget(
  project: Project,
  target: AreaTarget,
  position: Position,
): Project {
  'worklet';
  const area = findLayer(project, target.layerId)?.area;
  if (!area) {
    return project;
  }
  const stagePosition = toStagePosition(position, target.mapping);
  return updateArea(
    project,
    target.layerId,
    getAreaChanges(project, area, target, stagePosition),
  );
}
