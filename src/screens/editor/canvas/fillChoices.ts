import { areColorsEqual } from '../../../color/equality';
import type { Color } from '../../../color/types';
import type { Swatch } from '../../../document/types';
import { getSwatchColor } from '../../../edits/swatches';
import type { SwatchChoice } from '../SwatchChoices';

const WHITE: Color = { r: 1, g: 1, b: 1, a: 1, space: 'srgb' };

const STANDARD_FILLS: SwatchChoice[] = [
  { label: 'Transparent', swatch: { ...WHITE, a: 0 } },
  { label: 'White', swatch: WHITE },
  { label: 'Black', swatch: { ...WHITE, r: 0, g: 0, b: 0 } },
];

/** Returns the standard fills and the palette, led by `currentFill` when it is neither. */
export function getFillChoices(
  palette: Swatch[],
  currentFill: Color,
): SwatchChoice[] {
  const choices = [
    ...STANDARD_FILLS,
    ...palette.map((swatch, index) => ({
      label: `Swatch ${index + 1}`,
      swatch: getSwatchColor(swatch),
    })),
  ];
  return choices.some(({ swatch }) => areColorsEqual(swatch, currentFill))
    ? choices
    : [{ label: 'Current fill', swatch: currentFill }, ...choices];
}
