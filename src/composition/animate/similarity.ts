import type { Position } from '../../utils/geometry';
import {
  addVector,
  getCentroid,
  getVector,
  lerpPosition,
} from '../../utils/vector';

/**
 * A move, turn and uniform scale, which keeps circles round. As complex numbers,
 * it offsets position p by `translation + strain · p`.
 */
export interface Similarity {
  translation: Position;
  strain: Position;
}

export const IDENTITY: Similarity = {
  translation: { x: 0, y: 0 },
  strain: { x: 0, y: 0 },
};

export function multiplyComplex(first: Position, second: Position): Position {
  'worklet';
  return {
    x: first.x * second.x - first.y * second.y,
    y: first.x * second.y + first.y * second.x,
  };
}

export function getSimilarityOffset(
  { translation, strain }: Similarity,
  position: Position,
): Position {
  'worklet';
  return addVector(translation, multiplyComplex(strain, position));
}

export function lerpSimilarity(
  start: Similarity,
  end: Similarity,
  fraction: number,
): Similarity {
  'worklet';
  return {
    translation: lerpPosition(start.translation, end.translation, fraction),
    strain: lerpPosition(start.strain, end.strain, fraction),
  };
}

/** Returns the strain of the least-squares similarity from `sources` to `targets`. */
export function fitStrain(sources: Position[], targets: Position[]): Position {
  'worklet';
  const centroid = getCentroid(sources);
  let sum = { x: 0, y: 0 };
  let squaredSum = Number.MIN_VALUE;
  sources.forEach((source, index) => {
    const { x, y } = getVector(centroid, source);
    const offset = getVector(source, targets[index] as Position);
    sum = addVector(sum, multiplyComplex({ x, y: -y }, offset));
    squaredSum += x * x + y * y;
  });
  return { x: sum.x / squaredSum, y: sum.y / squaredSum };
}
