import { getCompositionAspect, mapToComposition } from '../composition/framing';
import { ASPECT_RATIO_VALUES } from '../document/aspectRatio';
import { INFLUENCE_RANGE, POINT_COUNT_RANGE } from '../document/limits';
import { getGridPositions } from '../document/meshGrid';
import type { MeshPoint, Project } from '../document/types';
import { sampleMeshColors } from '../render/sampleMeshColors';
import { findMaxBy } from '../utils/aggregate';
import type { Position } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { createId } from '../utils/id';
import { clamp } from '../utils/math';
import { matchSwatch } from './swatchMatch';

/** Candidates along each axis when searching for the widest gap between points. */
const GAP_SEARCH_SIZE = 13;

export function clampToComposition({ x, y }: Position): Position {
  'worklet';
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** Returns `project` itself when `pointId` is unknown or `update` returns its input. */
function updatePoint(
  project: Project,
  pointId: string,
  update: (point: MeshPoint) => MeshPoint,
): Project {
  'worklet';
  const points = project.points.map(point =>
    point.id === pointId ? update(point) : point,
  );
  const isUnchanged = points.every(
    (point, index) => point === project.points[index],
  );
  return isUnchanged ? project : { ...project, points };
}

/** Clamps to the composition. An axis that `position` omits keeps its value. */
export function movePoint(
  project: Project,
  pointId: string,
  position: Partial<Position>,
): Project {
  'worklet';
  return updatePoint(project, pointId, point => {
    const { x, y } = clampToComposition({ ...point, ...position });
    return x === point.x && y === point.y ? point : { ...point, x, y };
  });
}

export function setPointInfluence(
  project: Project,
  pointId: string,
  value: number,
): Project {
  const influence = clamp(value, INFLUENCE_RANGE.min, INFLUENCE_RANGE.max);
  return updatePoint(project, pointId, point =>
    influence === point.influence ? point : { ...point, influence },
  );
}

/** Creates a point at each position, with the swatch, tint or shade that `project` shows there. */
export function samplePoints(
  project: Project,
  positions: Position[],
): MeshPoint[] {
  const colors = sampleMeshColors(project, positions);
  return positions.map(({ x, y }, index) => ({
    id: createId(),
    x,
    y,
    influence: 1,
    ...matchSwatch(project.palette, getItem(colors, index)),
  }));
}

export function canAddPoint(project: Project): boolean {
  return project.points.length < POINT_COUNT_RANGE.max;
}

export function canDeletePoint(project: Project): boolean {
  return project.points.length > POINT_COUNT_RANGE.min;
}

/** Appends a point with the colour that is already at `position`. */
export function addPoint(project: Project, position: Position): Project {
  if (!canAddPoint(project)) {
    return project;
  }
  const addedPoints = samplePoints(project, [clampToComposition(position)]);
  return {
    ...project,
    points: [...project.points, ...addedPoints],
  };
}

export function deletePoint(project: Project, pointId: string): Project {
  const deletedPoint = project.points.find(point => point.id === pointId);
  if (!deletedPoint || !canDeletePoint(project)) {
    return project;
  }
  return {
    ...project,
    points: project.points.filter(point => point !== deletedPoint),
  };
}

/** Returns the position on the canvas that is farthest from its nearest point. */
export function findWidestGap(project: Project): Position {
  const aspect = getCompositionAspect(project);
  const width = ASPECT_RATIO_VALUES[project.aspectRatio];
  const candidates = getGridPositions(GAP_SEARCH_SIZE, GAP_SEARCH_SIZE)
    .map(({ x, y }) =>
      mapToComposition(project, { width, height: 1 }, { x: x * width, y }),
    )
    .map(clampToComposition);
  return findMaxBy(candidates, ({ x, y }) =>
    Math.min(
      ...project.points.map(point =>
        Math.hypot((point.x - x) * aspect, point.y - y),
      ),
    ),
  );
}
