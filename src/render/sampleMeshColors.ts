import type { Color, Design } from '../document/types';
import type { Position } from '../utils/geometry';

/** Returns the resting mesh's colour at each position, before fill and effects. */
export function sampleMeshColors(
  design: Design,
  positions: Position[],
): Color[] {
  // SCAFFOLD(render)
  return positions.map(() => design.backgroundColor);
}
