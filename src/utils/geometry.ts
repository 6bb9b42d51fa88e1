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

/** Returns the largest size with `aspect` (width / height) inside `bounds`. */
export function fitAspectInside(aspect: number, bounds: Size): Size {
  'worklet';
  const width = Math.min(bounds.width, bounds.height * aspect);
  return { width, height: width / aspect };
}
