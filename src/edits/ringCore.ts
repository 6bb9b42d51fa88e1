import { lerp } from '../utils/math';

// A point near an edge colours both sides. A ring's core is the disc in which a
// point colours nothing outside the ring. Lengths are in plane units.

/** The distance from a sharp edge at which a point colours only its own side. */
export const EDGE_CLEARANCE = 0.06;
/** Of the radius of a ring too small for `EDGE_CLEARANCE`. */
const MIN_CORE_FRACTION = 1 / 3;

export function getCoreRadius(radius: number): number {
  'worklet';
  return Math.max(radius - EDGE_CLEARANCE, radius * MIN_CORE_FRACTION);
}

/**
 * Returns the factor for the offset of a point at `centerDistance` inside a ring
 * that is resized. The old core maps to the new core, and the old edge to the new edge.
 */
export function getOffsetScale(
  centerDistance: number,
  oldRadius: number,
  newRadius: number,
): number {
  'worklet';
  const oldCore = getCoreRadius(oldRadius);
  const newCore = getCoreRadius(newRadius);
  if (centerDistance <= oldCore) {
    return newCore / oldCore;
  }
  const marginFraction = (centerDistance - oldCore) / (oldRadius - oldCore);
  return lerp(newCore, newRadius, marginFraction) / centerDistance;
}
