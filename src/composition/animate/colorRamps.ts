import { convertToOklab, type OklabColor } from '../../color/conversion';
import type { MeshPoint } from '../../document/types';

/** A swatch whose lightness and chroma add up to less is a dark ground. */
const MAX_DARK_VIVIDNESS = 0.52;
/** A swatch with less chroma has no hue to pass on. */
const MIN_CHROMA = 0.02;
const MIN_PALE_LIGHTNESS = 0.85;
/** A pale swatch with less than this share of the palette's highest chroma is a ground. */
const MAX_PALE_CHROMA_SHARE = 0.3;
/** The strength of the shade that a lone accent leans toward. */
const LONE_ACCENT_SHADE = 0.5;

/** Returns the swatch that `point` follows, or `undefined` if it has a colour of its own. */
export function findSwatch(
  swatches: OklabColor[],
  point: MeshPoint,
): OklabColor | undefined {
  'worklet';
  if (point.custom) {
    return undefined;
  }
  if (point.swatchIndex !== undefined) {
    return swatches[point.swatchIndex];
  }
  const { l, a, b } = convertToOklab(point.color);
  const distances = swatches.map(swatch =>
    Math.hypot(swatch.l - l, swatch.a - a, swatch.b - b),
  );
  return swatches[distances.indexOf(Math.min(...distances))];
}

/** Orders `colors` by hue, starting after the widest gap in the wheel. */
function sortByHue(colors: OklabColor[]): OklabColor[] {
  'worklet';
  const getHue = ({ a, b }: OklabColor) => Math.atan2(b, a);
  const sorted = colors
    .slice()
    .sort((first, second) => getHue(first) - getHue(second));
  const hues = sorted.map(getHue);
  const gaps = hues.map(
    (hue, index) => hue - (hues[index - 1] ?? Math.max(...hues) - 2 * Math.PI),
  );
  const startIndex = gaps.indexOf(Math.max(...gaps));
  return sorted.slice(startIndex).concat(sorted.slice(0, startIndex));
}

/**
 * Groups `swatches` into the ramps that colours travel along, each in order of
 * hue. Dark grounds, pale grounds and accents have a ramp each, so a glow on
 * black stays a glow on black.
 */
export function getColorRamps(swatches: OklabColor[]): OklabColor[][] {
  'worklet';
  const maxChroma = Math.max(...swatches.map(({ a, b }) => Math.hypot(a, b)));
  if (maxChroma < MIN_CHROMA) {
    const greys = swatches.slice().sort((first, second) => first.l - second.l);
    return greys.length > 1 ? [greys] : [];
  }
  const darkGrounds: OklabColor[] = [];
  const paleGrounds: OklabColor[] = [];
  const accents: OklabColor[] = [];
  for (const swatch of swatches) {
    const chroma = Math.hypot(swatch.a, swatch.b);
    if (chroma < MIN_CHROMA) {
      continue;
    }
    const isFaint = chroma < MAX_PALE_CHROMA_SHARE * maxChroma;
    if (swatch.l + chroma < MAX_DARK_VIVIDNESS) {
      darkGrounds.push(swatch);
    } else if (swatch.l > MIN_PALE_LIGHTNESS && isFaint) {
      paleGrounds.push(swatch);
    } else {
      accents.push(swatch);
    }
  }
  const [firstAccent] = accents;
  if (firstAccent && accents.length === 1) {
    accents.push({
      ...firstAccent,
      l: firstAccent.l * LONE_ACCENT_SHADE,
      a: firstAccent.a * LONE_ACCENT_SHADE,
      b: firstAccent.b * LONE_ACCENT_SHADE,
    });
  }
  return [darkGrounds, paleGrounds, accents]
    .filter(ramp => ramp.length > 1)
    .map(sortByHue);
}
