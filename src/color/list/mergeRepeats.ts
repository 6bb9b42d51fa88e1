import { convertToSpace } from '../conversion';
import { getColorDistance } from '../distance';
import { formatColorText } from '../colorText';
import type { Color } from '../types';

/** Covers the rounding of a P3 value that was written from an sRGB colour. */
const CONVERSION_TOLERANCE = 0.0003;
/** Covers the rounding of HSL to whole numbers. */
const NOTATION_TOLERANCE = 0.008;
/** Notations whose usual precision cannot state an 8-bit colour exactly. */
const ROUNDED_NOTATION = /%|^(?:hsl|hwb|(?:ok)?l(?:ab|ch)|color)/i;
/** Bounds the work on a list that is already far too long for a palette. */
const MAX_COMPARED_COUNT = 64;

interface ReadCode {
  text: string;
  color: Color;
}

/** Returns the colour to keep when `code` restates `earlier` in another notation. */
function mergeNotations(
  earlier: ReadCode,
  code: ReadCode,
): ReadCode | undefined {
  const isRounded = ROUNDED_NOTATION.test(code.text);
  if (isRounded === ROUNDED_NOTATION.test(earlier.text)) {
    return undefined;
  }
  const [exact, rounded] = isRounded ? [earlier, code] : [code, earlier];
  const clipped = convertToSpace(rounded.color, exact.color.space);
  const difference =
    getColorDistance(clipped, exact.color) +
    Math.abs(clipped.a - exact.color.a);
  if (difference > NOTATION_TOLERANCE) {
    return undefined;
  }
  const isWideGamut =
    getColorDistance(clipped, rounded.color) > CONVERSION_TOLERANCE;
  return isWideGamut ? rounded : exact;
}

/** Returns each colour once, although `codes` may repeat it or give it in two notations. */
export function mergeRepeats(codes: ReadCode[]): Color[] {
  const entries: ReadCode[] = [];
  const seenColors = new Set<string>();
  for (const code of codes) {
    const key = formatColorText(code.color);
    if (seenColors.has(key)) {
      continue;
    }
    seenColors.add(key);
    const compared = entries.length <= MAX_COMPARED_COUNT ? entries : [];
    const merges = compared.map(entry => mergeNotations(entry, code));
    const merged = merges.find(entry => entry !== undefined);
    if (merged) {
      entries[merges.indexOf(merged)] = merged;
    } else {
      entries.push(code);
    }
  }
  return entries.map(entry => entry.color);
}
