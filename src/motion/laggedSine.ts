/**
 * A sine that is `lagRad` late at mid-loop and on time at the seam, so that
 * lagged points still share the resting pose. `lagRad` must be within ±2.
 */
export function getLaggedSine(loopAngle: number, lagRad: number): number {
  'worklet';
  return Math.sin(loopAngle - (lagRad * (1 - Math.cos(loopAngle))) / 2);
}
