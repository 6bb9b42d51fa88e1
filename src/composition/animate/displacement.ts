import type { Design } from '../../document/types';
import type { Position, Size } from '../../utils/geometry';
import type { RingEdge } from '../foldEdge';
import { getCompositionAspect } from '../framing';
import { mapToPlane } from '../planeUnits';
import { getLoopAngle } from './loop';
import { getCurveClearance, getPins, type Pins } from './pins';
import { getFreeOffset, placeField, type PlacedField } from './placedField';
import { moveRings, type MovedRing } from './ringMotion';

// A moving frame is the resting picture seen through one smooth, invertible map
// of the plane, so it has no colour or region that the resting picture lacks.
// The offset is a mean of the style's field, zero at each pin and a similarity on
// each ring, weighted by inverse squared distance. Lengths are in plane units.

/** The reach in amplitudes. A shorter one would let the plane overlap itself beside a pin. */
const REACH_RATIO = 1.7;
/** In short edges of the canvas. */
const MIN_REACH = 0.14;
/** Keeps a weight finite on a pin or a rim. */
export const MIN_DISTANCE_SQUARED = 1e-12;

export interface Displacement {
  field: PlacedField;
  pins: Pins;
  rings: MovedRing[];
  /** The weight of the field: that of a pin at the distance where it halves the offset. */
  fieldWeight: number;
}

/** Returns `undefined` when `design` is at rest at `timeSec`. `canvasSize` may be in any unit. */
export function createDisplacement(
  design: Design,
  canvasSize: Size,
  timeSec: number,
): Displacement | undefined {
  'worklet';
  const loopAngle = getLoopAngle(design.motion, timeSec);
  if (loopAngle === 0 || design.motion.intensity === 0) {
    return undefined;
  }
  const aspect = getCompositionAspect(design);
  const pins = getPins(design);
  const freeRings: RingEdge[] = [];
  for (const fold of design.folds) {
    if (fold.shape === 'ring' && !fold.pinned) {
      const center = mapToPlane(fold.center, aspect);
      freeRings.push({ shape: 'ring', center, radius: fold.radius });
    }
  }
  const allRings = freeRings.concat(pins.rings);
  const field = placeField(design, canvasSize, loopAngle, allRings);
  const reach = Math.hypot(
    REACH_RATIO * field.amplitude,
    MIN_REACH * field.unit,
  );
  return {
    field,
    pins,
    rings: moveRings(field, freeRings, pins),
    fieldWeight: 1 / (reach * reach),
  };
}

function getWeight(distance: number): number {
  'worklet';
  return 1 / (distance * distance + MIN_DISTANCE_SQUARED);
}

/** A soft maximum, so that a group of pins reaches little further than one. */
function getPinWeight(pins: Pins, position: Position): number {
  'worklet';
  if (pins.points.length + pins.curves.length + pins.rings.length === 0) {
    return 0;
  }
  const { x, y } = position;
  let squaredSum = 0;
  for (const point of pins.points) {
    squaredSum += getWeight(Math.hypot(x - point.x, y - point.y)) ** 2;
  }
  for (const curve of pins.curves) {
    squaredSum += getWeight(getCurveClearance(curve, position)) ** 2;
  }
  for (const { center, radius } of pins.rings) {
    squaredSum +=
      getWeight(Math.hypot(x - center.x, y - center.y) - radius) ** 2;
  }
  return Math.sqrt(squaredSum);
}

/** Returns the resting position of what is shown at `position`. Must match `getOffset` in the shader. */
export function getRestPosition(
  { field, pins, rings, fieldWeight }: Displacement,
  position: Position,
): Position {
  'worklet';
  const freeOffset = getFreeOffset(field, position);
  let sumX = fieldWeight * freeOffset.x;
  let sumY = fieldWeight * freeOffset.y;
  let weightSum = fieldWeight + getPinWeight(pins, position);
  for (const { center, radius, translation, strain } of rings) {
    const x = position.x - center.x;
    const y = position.y - center.y;
    const squared = x * x + y * y;
    const weight = getWeight(Math.sqrt(squared) - radius);
    // The strain's offset peaks on the rim, so that it never exceeds the amplitude.
    const taper = 2 / (1 + squared / (radius * radius));
    sumX += weight * (translation.x + taper * (strain.x * x - strain.y * y));
    sumY += weight * (translation.y + taper * (strain.x * y + strain.y * x));
    weightSum += weight;
  }
  return { x: position.x - sumX / weightSum, y: position.y - sumY / weightSum };
}
