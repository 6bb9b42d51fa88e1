import type { Color } from './types';

export function areColorsEqual(first: Color, second: Color): boolean {
  return (
    first.r === second.r &&
    first.g === second.g &&
    first.b === second.b &&
    first.a === second.a &&
    first.space === second.space
  );
}
