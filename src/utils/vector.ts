import type { Position } from './geometry';
import { lerp } from './math';

/** Returns `position + vector · scale`. */
export function addVector(
  position: Position,
  vector: Position,
  scale = 1,
): Position {
  'worklet';
  return { x: position.x + vector.x * scale, y: position.y + vector.y * scale };
}

export function getVector(start: Position, end: Position): Position {
  'worklet';
  return { x: end.x - start.x, y: end.y - start.y };
}

/** `angle` is in radians, clockwise from the x axis. */
export function getUnitVector(angle: number): Position {
  'worklet';
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

/** Returns the direction from `start` to `end` in radians, or 0 when they coincide. */
export function getAngle(start: Position, end: Position): number {
  'worklet';
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function lerpPosition(
  start: Position,
  end: Position,
  fraction: number,
): Position {
  'worklet';
  return {
    x: lerp(start.x, end.x, fraction),
    y: lerp(start.y, end.y, fraction),
  };
}

export function getCentroid(positions: Position[]): Position {
  'worklet';
  return positions.reduce(
    (sum, position) => addVector(sum, position, 1 / positions.length),
    { x: 0, y: 0 },
  );
}
