import type { Position, Size } from '../utils/geometry';

// Passes measure lengths in artwork units, so every size gives the same picture.
// The origin is the centre, and one unit is the geometric mean of the two edges.

export function getPixelsPerUnit({ width, height }: Size): number {
  'worklet';
  return Math.sqrt(width * height);
}

/** Returns half of the artwork's width and height, in artwork units. */
export function getHalfExtent(size: Size): Position {
  'worklet';
  const scale = 0.5 / getPixelsPerUnit(size);
  return { x: size.width * scale, y: size.height * scale };
}
