import type { Design, MeshPoint } from '../document/types';

/** Returns the points of `design` at `timeSec`. Positions may leave 0–1. */
export function animatePoints(design: Design, timeSec: number): MeshPoint[] {
  'worklet';
  // SCAFFOLD(motion)
  void timeSec;
  return design.points;
}
