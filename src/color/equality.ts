import { getItem } from '../utils/getItem';
import type { Color } from './types';

export function areColorsEqual(first: Color, second: Color): boolean {
  'worklet';
  return (
    first.r === second.r &&
    first.g === second.g &&
    first.b === second.b &&
    first.a === second.a &&
    first.space === second.space
  );
}

export function areColorListsEqual(first: Color[], second: Color[]): boolean {
  return (
    first.length === second.length &&
    first.every((color, index) => areColorsEqual(color, getItem(second, index)))
  );
}
