import { parseHexColor } from '../../src/color/hex';
import { convertToOklch, getHueDifference } from '../../src/color/oklch';
import { getPresets } from '../../src/presets/catalog';

export const PRESET_PROJECTS = getPresets().map(
  preset => preset.projectTemplate,
);

export function parseHexColors(text) {
  return text.split(' ').map(hex => parseHexColor(hex));
}

export function getLightness(color) {
  return convertToOklch(color).lightness;
}

/** Returns the OKLab distance from `color` to the hue of `reference`: all of its chroma if that is grey. */
export function getHueError(color, reference) {
  const { chroma, hue } = convertToOklch(color);
  const expected = convertToOklch(reference);
  const angle = Math.abs(getHueDifference(expected.hue, hue)) * (Math.PI / 180);
  return expected.chroma < 0.001 ? chroma : chroma * angle;
}

/** Returns the largest hue error of any point from its swatch. */
export function getMaxHueError({ points, palette }) {
  return Math.max(
    ...points.map(point =>
      getHueError(point.color, palette[point.swatchIndex]),
    ),
  );
}
