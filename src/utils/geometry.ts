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

export function getBoundingBox(positions: Position[]): Rect {
  'worklet';
  const xs = positions.map(({ x }) => x);
  const ys = positions.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function expandRect(
  { x, y, width, height }: Rect,
  margin: number,
): Rect {
  'worklet';
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}
