import {
  convertLinearToOklab,
  convertToOklab,
  convertToSpace,
  decodeGamma,
  type OklabColor,
  type Vector3,
} from '../../color/conversion';
import type { Color, ColorSpace } from '../../color/types';
import type { Position } from '../../utils/geometry';
import { lerp } from '../../utils/math';
import { expandGamut, getToeSteepness } from './gamut';
import type { MeshScene } from './meshScene';

/** Below this alpha a point's colour fades into that of its neighbours. */
const FAINT_ALPHA = 0.2;

export interface PointColor extends OklabColor, Position {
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
function replaceFaintColor(color: PointColor, all: PointColor[]): PointColor {
  'worklet';
  if (color.alpha >= FAINT_ALPHA) {
    return color;
  }
  const sum = { l: 0, a: 0, b: 0, weight: Number.MIN_VALUE };
  all.forEach(other => {
    const distance = Math.hypot(other.x - color.x, other.y - color.y);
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
}

/** Returns the colour that the blend must reach at each point, before gamut compression. */
export function getPointColors(
  scene: MeshScene,
  blendSpace: ColorSpace,
): PointColor[] {
  'worklet';
  const fill = convertToSpace(scene.backgroundColor, blendSpace);
  const colors = scene.points.map(({ x, y, color }) => {
    const filled = compositeColors(convertToSpace(color, blendSpace), fill);
    const linear: Vector3 = [
      decodeGamma(filled.r),
      decodeGamma(filled.g),
      decodeGamma(filled.b),
    ];
    const [l, a, b] = convertLinearToOklab(expandGamut(linear), blendSpace);
    return {
      x,
      y,
      l,
      a,
      b,
      alpha: filled.a,
      toeSteepness: getToeSteepness(linear),
      displayed: convertToOklab(filled),
    };
  });
  return colors.map(color => replaceFaintColor(color, colors));
}
