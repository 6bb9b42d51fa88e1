import { convertToSpace } from './conversion';
import { roundToHexPrecision } from './hex';
import { applyHsv, convertToHsv, type Hsv } from './hsv';
import type { Color, ColorSpace } from './types';

/**
 * What a colour picker shows. The colour is kept beside its HSV form, because
 * a round trip would alter a typed value, and greys do not determine a hue.
 */
export interface PickerValue {
  color: Color;
  hsv: Hsv;
}

export function createPickerValue(color: Color): PickerValue {
  return { color, hsv: convertToHsv(color) };
}

export function changeHsv(
  value: PickerValue,
  changes: Partial<Hsv>,
): PickerValue {
  const hsv = { ...value.hsv, ...changes };
  return { color: roundToHexPrecision(applyHsv(value.color, hsv)), hsv };
}

export function changeOpacity(
  value: PickerValue,
  opacity: number,
): PickerValue {
  return { ...value, color: { ...value.color, a: opacity } };
}

/** Keeps the colour's appearance, as far as `space` can show it. */
export function changeSpace(
  value: PickerValue,
  space: ColorSpace,
): PickerValue {
  if (space === value.color.space) {
    return value;
  }
  const color = convertToSpace(value.color, space);
  // Rounding on the way back only returns an sRGB colour to its exact value.
  return createPickerValue(
    space === 'srgb' ? roundToHexPrecision(color) : color,
  );
}
