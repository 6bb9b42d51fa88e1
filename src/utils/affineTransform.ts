import type { Position } from './geometry';

/** Maps (x, y) to `origin + x · xAxis + y · yAxis`. */
export interface AffineTransform {
  xAxis: Position;
  yAxis: Position;
  origin: Position;
}

export function applyTransform(
  { xAxis, yAxis, origin }: AffineTransform,
  { x, y }: Position,
): Position {
  'worklet';
  return {
    x: origin.x + x * xAxis.x + y * yAxis.x,
    y: origin.y + x * xAxis.y + y * yAxis.y,
  };
}

export function invertTransform(transform: AffineTransform): AffineTransform {
  'worklet';
  const { xAxis, yAxis, origin } = transform;
  const determinant = xAxis.x * yAxis.y - xAxis.y * yAxis.x;
  return {
    xAxis: { x: yAxis.y / determinant, y: -xAxis.y / determinant },
    yAxis: { x: -yAxis.x / determinant, y: xAxis.x / determinant },
    origin: {
      x: (yAxis.x * origin.y - yAxis.y * origin.x) / determinant,
      y: (xAxis.y * origin.x - xAxis.x * origin.y) / determinant,
    },
  };
}
