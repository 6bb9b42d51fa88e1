export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Position, Size {}

export function getDistance(first: Position, second: Position): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the corners in the order of a triangle strip. */
export function getCorners({ x, y, width, height }: Rect): Position[] {
  'worklet';
  return [
    { x, y },
    { x, y: y + height },
    { x: x + width, y },
    { x: x + width, y: y + height },
  ];
}

/** Returns the largest size with `aspect` (width / height) inside `bounds`. */
export function fitAspectInside(aspect: number, bounds: Size): Size {
  'worklet';
  const width = Math.min(bounds.width, bounds.height * aspect);
  return { width, height: width / aspect };
}
