import { findMinBy } from '../utils/aggregate';
import type { NumberRange } from '../utils/math';
import { snapToStep } from './adjustableProps';

const QUANTITY_PATTERN = /^([-+]?(?:\d+[.,]?\d*|[.,]\d+))(.*)$/;
/** NFKC turns the ordinal indicator, which many keyboards offer for a degree sign, into "o". */
const UNIT_PATTERNS = [
  /^(%|percent)$/,
  /^(s|secs?|seconds?)$/,
  /^(°|o|deg|degrees?)$/,
];

export interface ValueScale {
  range: NumberRange;
  step: number;
  /** Its text starts with a number, which increases with the value. */
  formatValue: (value: number) => string;
}

/** `amount` is NaN when `text` does not start with a number. */
function parseQuantity(text: string): { amount: number; unit: string } {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/^[−–]/, '-');
  const [, digits = 'NaN', unit = ''] =
    QUANTITY_PATTERN.exec(compactText) ?? [];
  return { amount: Number(digits.replace(',', '.')), unit };
}

/** A scale that shows no unit, such as 0–100, also takes a percent sign. */
function isSameUnit(typedUnit: string, shownUnit: string): boolean {
  return UNIT_PATTERNS.some(
    pattern => pattern.test(typedUnit) && pattern.test(shownUnit || '%'),
  );
}

/**
 * The inverse of `formatValue`: returns the step whose text is nearest to `text`.
 * Returns null for text that is no number, has another unit or is out of range.
 */
export function parseTypedValue(
  text: string,
  { range, step, formatValue }: ValueScale,
): number | null {
  const typed = parseQuantity(text);
  const min = parseQuantity(formatValue(range.min));
  const max = parseQuantity(formatValue(range.max));
  const isInRange = typed.amount >= min.amount && typed.amount <= max.amount;
  if (!isInRange || (typed.unit !== '' && !isSameUnit(typed.unit, min.unit))) {
    return null;
  }
  const stepCount = Math.ceil((range.max - range.min) / step);
  const values = Array.from({ length: stepCount + 1 }, (_, index) =>
    snapToStep(range.max - index * step, range, step),
  );
  return findMinBy(values, value =>
    Math.abs(parseQuantity(formatValue(value)).amount - typed.amount),
  );
}
