import { getItem } from '../../utils/getItem';
import { lerp } from '../../utils/math';

export interface CurveKnot {
  input: number;
  output: number;
}

/** Interpolates linearly between `knots`, which are sorted by input, and is constant outside them. */
export function evaluateCurve(knots: CurveKnot[], input: number): number {
  const nextIndex = knots.findIndex(knot => knot.input >= input);
  if (nextIndex <= 0) {
    return getItem(knots, nextIndex === 0 ? 0 : knots.length - 1).output;
  }
  const previous = getItem(knots, nextIndex - 1);
  const next = getItem(knots, nextIndex);
  const fraction = (input - previous.input) / (next.input - previous.input);
  return lerp(previous.output, next.output, fraction);
}
