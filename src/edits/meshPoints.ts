import { areColorsEqual } from '../color/equality';
import type { Color } from '../color/types';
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
import { findNearestSwatchIndex } from './swatches';

/** Candidates along each axis when searching for the widest gap between points. */
const GAP_SEARCH_SIZE = 13;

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

/** Clamps to the canvas. An axis that `position` omits keeps its value. */
export function movePoint(
  project: Project,
  pointId: string,
  position: Partial<Position>,
): Project {
  'worklet';
  return updatePoint(project, pointId, point => {
    const x = clamp(position.x ?? point.x, 0, 1);
    const y = clamp(position.y ?? point.y, 0, 1);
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

/** Gives one point its own colour. It then belongs to the nearest swatch. */
export function setPointColor(
  project: Project,
  pointId: string,
  color: Color,
): Project {
  const swatchIndex = findNearestSwatchIndex(project.palette, color);
  return updatePoint(project, pointId, point =>
    areColorsEqual(color, point.color)
      ? point
      : { ...point, color, swatchIndex },
  );
}

/** Creates a point at each position, with the colour that `project` has there. */
export function samplePoints(
  project: Project,
  positions: Position[],
): MeshPoint[] {
  const colors = sampleMeshColors(project, positions);
  return positions.map(({ x, y }, index) => {
    const color = getItem(colors, index);
    const swatchIndex = findNearestSwatchIndex(project.palette, color);
    return { id: createId(), x, y, color, influence: 1, swatchIndex };
  });
}

export function canAddPoint(project: Project): boolean {
  return project.points.length < POINT_COUNT_RANGE.max;
}

export function canDeletePoint(project: Project): boolean {
  return project.points.length > POINT_COUNT_RANGE.min;
}

/** Appends a point with the colour that is already at `position`. */
export function addPoint(project: Project, { x, y }: Position): Project {
  if (!canAddPoint(project)) {
    return project;
  }
  const position = { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
  return {
    ...project,
    points: [...project.points, ...samplePoints(project, [position])],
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
export function findWidestGap({ points, aspectRatio }: Project): Position {
  const aspect = ASPECT_RATIO_VALUES[aspectRatio];
  const getClearance = ({ x, y }: Position) =>
    Math.min(
      ...points.map(point => Math.hypot((point.x - x) * aspect, point.y - y)),
    );
  return findMaxBy(
    getGridPositions(GAP_SEARCH_SIZE, GAP_SEARCH_SIZE),
    getClearance,
  );
}
