import { getCompositionAspect } from '../composition/framing';
import { mapFromPlane, mapToPlane } from '../composition/planeUnits';
import { RING_RADIUS_RANGE } from '../document/limits';
import type { Project } from '../document/types';
import { getDistance, type Position } from '../utils/geometry';
import { clamp } from '../utils/math';
import {
  addVector,
  getAngle,
  getUnitVector,
  getVector,
  lerpPosition,
} from '../utils/vector';
import { replaceFoldAndAreas } from './foldAreas';
import { clampFoldPosition, findFold } from './folds';
import { confineInside, pushOutside, type Circle } from './ringConfinement';
import { getOffsetScale } from './ringCore';

/** In plane units. A smaller ring would be hidden by its own handles. */
const MIN_DRAGGED_RADIUS = 0.04;

interface RingChange extends Circle {
  /** Maps a position inside the old ring to its new one. */
  carryPosition: (position: Position) => Position;
}

/**
 * Gives a ring a new circle. It carries the points inside it and pushes the
 * others aside, so it keeps its colours. An empty ring takes what it covers.
 */
function changeRing(
  project: Project,
  foldId: string,
  getChange: (circle: Circle, aspect: number) => RingChange,
): Project {
  'worklet';
  const ring = findFold(project, foldId);
  if (ring?.shape !== 'ring') {
    return project;
  }
  const aspect = getCompositionAspect(project);
  const center = mapToPlane(ring.center, aspect);
  const change = getChange({ center, radius: ring.radius }, aspect);
  const isInsideOldRing = (point: Position) =>
    getDistance(mapToPlane(point, aspect), center) < ring.radius;
  const isEmpty = !project.points.some(isInsideOldRing);
  const otherFolds = project.folds.filter(fold => fold !== ring);

  const points = project.points.map(point => {
    const position = mapToPlane(point, aspect);
    if (isInsideOldRing(point)) {
      const carried = change.carryPosition(position);
      return { ...point, ...confineInside(carried, change, aspect) };
    }
    return isEmpty || getDistance(position, change.center) >= change.radius
      ? point
      : { ...point, ...pushOutside(point, change, otherFolds, aspect) };
  });
  return replaceFoldAndAreas(
    { ...project, points },
    {
      ...ring,
      center: clampFoldPosition(mapFromPlane(change.center, aspect)),
      radius: change.radius,
    },
  );
}

function clampRadius(radius: number): number {
  'worklet';
  return clamp(radius, MIN_DRAGGED_RADIUS, RING_RADIUS_RANGE.max);
}

export function moveRing(
  project: Project,
  foldId: string,
  offset: Position,
): Project {
  'worklet';
  return changeRing(project, foldId, ({ center, radius }, aspect) => {
    const carryPosition = (position: Position) =>
      mapToPlane(addVector(mapFromPlane(position, aspect), offset), aspect);
    return { center: carryPosition(center), radius, carryPosition };
  });
}

/** Scales a ring about its centre until its edge passes through `position`. */
export function resizeRing(
  project: Project,
  foldId: string,
  position: Position,
): Project {
  'worklet';
  return changeRing(project, foldId, (circle, aspect) => {
    const { center } = circle;
    const radius = clampRadius(
      getDistance(center, mapToPlane(position, aspect)),
    );
    return {
      center,
      radius,
      carryPosition: inner =>
        lerpPosition(
          center,
          inner,
          getOffsetScale(getDistance(center, inner), circle.radius, radius),
        ),
    };
  });
}

/**
 * Changes a ring's curvature until its edge passes through `position`. The edge
 * stays at `apex`, so a horizon flattens or rounds without rising.
 */
export function bendRing(
  project: Project,
  foldId: string,
  apex: Position,
  position: Position,
): Project {
  'worklet';
  return changeRing(project, foldId, (circle, aspect) => {
    const anchor = mapToPlane(apex, aspect);
    const inward = getUnitVector(getAngle(anchor, circle.center));
    const chord = getVector(anchor, mapToPlane(position, aspect));
    const depth = chord.x * inward.x + chord.y * inward.y;
    const radius = clampRadius(
      depth > 0 ? (chord.x ** 2 + chord.y ** 2) / (2 * depth) : Infinity,
    );
    return {
      center: addVector(anchor, inward, radius),
      radius,
      carryPosition: inner => inner,
    };
  });
}
