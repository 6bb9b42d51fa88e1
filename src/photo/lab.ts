import { convertLab65ToRgb } from 'culori/fn';
import { roundToHexPrecision } from '../color/hex';
import type { Color } from '../color/types';
import { clamp } from '../utils/math';

/** CIELAB under D65. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

/** The mean colour of a group of pixels, and their total weight. */
export interface ColorBin extends Lab {
  weight: number;
}

export function convertLabToColor(lab: Lab): Color {
  const { r, g, b } = convertLab65ToRgb(lab);
  return roundToHexPrecision({
    r: clamp(r, 0, 1),
    g: clamp(g, 0, 1),
    b: clamp(b, 0, 1),
    a: 1,
    space: 'srgb',
  });
}

export function getSquaredDistance(first: Lab, second: Lab): number {
  const l = first.l - second.l;
  const a = first.a - second.a;
  const b = first.b - second.b;
  return l * l + a * a + b * b;
}

export function findNearestIndex(candidates: Lab[], color: Lab): number {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  candidates.forEach((candidate, index) => {
    const distance = getSquaredDistance(color, candidate);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
}

/** Returns the weighted mean of `bins`, which must not be empty. */
export function mergeBins(bins: ColorBin[]): ColorBin {
  let l = 0;
  let a = 0;
  let b = 0;
  let weight = 0;
  for (let index = 0; index < bins.length; index++) {
    const bin = bins[index] as ColorBin;
    const binWeight = bin.weight;
    l += bin.l * binWeight;
    a += bin.a * binWeight;
    b += bin.b * binWeight;
    weight += binWeight;
  }
  return { l: l / weight, a: a / weight, b: b / weight, weight };
}
