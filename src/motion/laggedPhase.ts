/** A phase of `base + slope · lagFraction` radians. */
export interface LaggedPhase {
  base: number;
  slope: number;
}

/**
 * Returns a phase that is `lagRad` early at lag fraction 0 and as late at 1 in
 * mid-loop, and on time at the seam, where every part of the picture is at rest.
 * `lagRad` must be within ±2.
 */
export function getLaggedPhase(loopAngle: number, lagRad: number): LaggedPhase {
  'worklet';
  const lead = (lagRad * (1 - Math.cos(loopAngle))) / 2;
  return { base: loopAngle + lead, slope: -2 * lead };
}
