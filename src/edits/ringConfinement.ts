import {
  createFoldEdge,
  getEdgeDistance,
  isEdgeSharp,
} from '../composition/foldEdge';
import { mapFromPlane, mapToPlane } from '../composition/planeUnits';
import type { Fold } from '../document/types';
import { getDistance, type Position } from '../utils/geometry';
import { addVector, getAngle, getUnitVector } from '../utils/vector';
import { clampToComposition } from './meshPoints';
import { EDGE_CLEARANCE } from './ringCore';

/** Turns about a ring's centre, in radians, that are tried in order. */
const SEARCH_ANGLES = Array.from(
  { length: 49 },
  (_, index) => Math.PI * (Math.ceil(index / 2) / 24) ** 2 * (-1) ** index,
);

/** In plane units. */
export interface Circle {
  center: Position;
  radius: number;
}

function isInside(position: Position, circle: Circle, aspect: number): boolean {
  'worklet';
  return (
    getDistance(mapToPlane(position, aspect), circle.center) < circle.radius
  );
}

/** Returns positions round `circle`, clamped to the composition, the nearest to `position` first. */
function listCirclePositions(
  position: Position,
  { center, radius }: Circle,
  aspect: number,
): Position[] {
  'worklet';
  const angle = getAngle(center, mapToPlane(position, aspect));
  return SEARCH_ANGLES.map(turn => {
    const planePosition = addVector(
      center,
      getUnitVector(angle + turn),
      radius,
    );
    return clampToComposition(mapFromPlane(planePosition, aspect));
  });
}

/** Returns `planePosition` in the composition, moved inside `circle` where that is possible. */
export function confineInside(
  planePosition: Position,
  circle: Circle,
  aspect: number,
): Position {
  'worklet';
  const clamped = clampToComposition(mapFromPlane(planePosition, aspect));
  if (isInside(clamped, circle, aspect)) {
    return clamped;
  }
  const radius = circle.radius - EDGE_CLEARANCE;
  const candidates = listCirclePositions(
    clamped,
    { ...circle, radius },
    aspect,
  );
  return (
    candidates.find(candidate => isInside(candidate, circle, aspect)) ?? clamped
  );
}

/**
 * Returns a position just outside `circle` that stays clear of `otherFolds` on
 * the sides of `position`. Where none exists, returns `position`.
 */
export function pushOutside(
  position: Position,
  circle: Circle,
  otherFolds: Fold[],
  aspect: number,
): Position {
  'worklet';
  const edges = otherFolds
    .filter(isEdgeSharp)
    .map(fold => createFoldEdge(fold, aspect));
  const keepsSides = (candidate: Position) =>
    edges.every(edge => {
      const oldDistance = getEdgeDistance(edge, mapToPlane(position, aspect));
      const newDistance = getEdgeDistance(edge, mapToPlane(candidate, aspect));
      return (
        newDistance * Math.sign(oldDistance) >=
        Math.min(Math.abs(oldDistance), EDGE_CLEARANCE)
      );
    });
  const radius = circle.radius + EDGE_CLEARANCE;
  const candidates = listCirclePositions(
    position,
    { ...circle, radius },
    aspect,
  );
  return (
    candidates.find(
      candidate =>
        !isInside(candidate, circle, aspect) && keepsSides(candidate),
    ) ?? position
  );
}
