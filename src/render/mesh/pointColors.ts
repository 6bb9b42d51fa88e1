import {
  convertLinearToOklab,
  convertToLinear,
  convertToSpace,
  type OklabColor,
} from '../../color/conversion';
import { areColorsEqual } from '../../color/equality';
import type { Color, ColorSpace } from '../../color/types';
import { getDistance, type Position } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { lerp } from '../../utils/math';
import { expandGamut, getToeSteepness } from './gamut';
import type { MeshScene } from './meshScene';

/** Below this alpha a point's colour fades into that of its neighbours. */
const FAINT_ALPHA = 0.2;

export interface PointColor extends OklabColor {
  toeSteepness: number;
  /** The colour after gamut compression. */
  displayed: OklabColor;
}

/**
 * Returns the gamut that blends stay inside. An all-sRGB design stays in sRGB,
 * so that it is the same picture in either output space.
 */
export function getBlendSpace(
  { points, backgroundColor }: MeshScene,
  outputSpace: ColorSpace,
): ColorSpace {
  'worklet';
  const hasP3Color = points.some(
    ({ color }) =>
      color.space === 'p3' || (color.a < 1 && backgroundColor.space === 'p3'),
  );
  return hasP3Color ? outputSpace : 'srgb';
}

/** Source-over compositing of two colours in the same space. */
function compositeColors(top: Color, bottom: Color): Color {
  'worklet';
  const alpha = lerp(bottom.a, 1, top.a);
  const topWeight = alpha > 0 ? top.a / alpha : 1;
  return {
    r: lerp(bottom.r, top.r, topWeight),
    g: lerp(bottom.g, top.g, topWeight),
    b: lerp(bottom.b, top.b, topWeight),
    a: alpha,
    space: top.space,
  };
}

/** Alpha is blended unpremultiplied, so an invisible point must not tint its surroundings. */
export function replaceFaintColors(
  colors: PointColor[],
  positions: Position[],
): PointColor[] {
  'worklet';
  return colors.map((color, index) => {
    if (color.alpha >= FAINT_ALPHA) {
      return color;
    }
    const position = getItem(positions, index);
    const sum = { l: 0, a: 0, b: 0, weight: Number.MIN_VALUE };
    colors.forEach((other, otherIndex) => {
      const distance = getDistance(positions[otherIndex] as Position, position);
      const weight = other.alpha / Math.pow(distance + 0.2, 4);
      sum.l += other.l * weight;
      sum.a += other.a * weight;
      sum.b += other.b * weight;
      sum.weight += weight;
    });
    const ownWeight = color.alpha / FAINT_ALPHA;
    return {
      ...color,
      l: lerp(sum.l / sum.weight, color.l, ownWeight),
      a: lerp(sum.a / sum.weight, color.a, ownWeight),
      b: lerp(sum.b / sum.weight, color.b, ownWeight),
    };
  });
}

function getPointColor(color: Color, fill: Color): PointColor {
  'worklet';
  const converted = convertToSpace(color, fill.space);
  const filled = color.a < 1 ? compositeColors(converted, fill) : converted;
  const linear = convertToLinear(filled);
  const { l, a, b, alpha } = convertLinearToOklab(
    expandGamut(linear),
    fill.space,
    filled.a,
  );
  return {
    l,
    a,
    b,
    alpha,
    toeSteepness: getToeSteepness(linear),
    displayed: convertLinearToOklab(linear, fill.space, alpha),
  };
}

/**
 * Returns the colour that the blend must reach for each of `colors`, before gamut
 * compression. Equal colours, as of points that follow one swatch, share one object.
 */
export function getPointColors(
  colors: Color[],
  backgroundColor: Color,
  blendSpace: ColorSpace,
): PointColor[] {
  'worklet';
  const fill = convertToSpace(backgroundColor, blendSpace);
  const results: PointColor[] = [];
  for (const color of colors) {
    const firstIndex = colors.findIndex(other => areColorsEqual(other, color));
    results.push(results[firstIndex] ?? getPointColor(color, fill));
  }
  return results;
}
