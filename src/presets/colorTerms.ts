import { parseHexColor } from '../color/hex';
import {
  convertToOklch,
  getChromaticDistance,
  getHueDifference,
  type Oklch,
} from '../color/oklch';
import { COLOR_FAMILY_TERMS, getColorFamily } from './colorFamilies';
import { getSingular } from './searchVocabulary';

export type ColorPredicate = (color: Oklch) => boolean;

type Range = [min: number, max: number];

/** A box in OKLCH. A hue range that crosses 0° ends above 360. */
function createRegion(
  [minHue, maxHue]: Range,
  [minLightness, maxLightness]: Range,
  [minChroma, maxChroma]: Range,
): ColorPredicate {
  const halfHueSpan = (maxHue - minHue) / 2;
  return ({ lightness, chroma, hue }) =>
    lightness >= minLightness &&
    lightness <= maxLightness &&
    chroma >= minChroma &&
    chroma <= maxChroma &&
    Math.abs(getHueDifference(minHue + halfHueSpan, hue)) <= halfHueSpan;
}

const ANY_HUE: Range = [0, 360];

/** Model-designed. A key lists the words for one shade; a hyphen joins a name of two words. */
const SHADES = {
  'navy navy-blue': createRegion([240, 276], [0.19, 0.38], [0.035, 0.19]),
  'cobalt royal-blue sapphire': createRegion(
    [252, 272],
    [0.38, 0.6],
    [0.15, 1],
  ),
  'azure sky-blue': createRegion([215, 258], [0.62, 0.9], [0.06, 1]),
  'cyan aqua': createRegion([180, 224], [0.72, 1], [0.08, 1]),
  turquoise: createRegion([170, 210], [0.64, 0.92], [0.08, 1]),
  'mint seafoam': createRegion([145, 185], [0.82, 1], [0.03, 0.16]),
  'emerald jade': createRegion([145, 175], [0.45, 0.78], [0.1, 1]),
  'forest-green': createRegion([135, 175], [0.22, 0.58], [0.04, 1]),
  sage: createRegion([115, 170], [0.55, 0.86], [0.022, 0.07]),
  lime: createRegion([115, 145], [0.74, 1], [0.12, 1]),
  'olive khaki': createRegion([92, 132], [0.36, 0.76], [0.04, 0.13]),
  lemon: createRegion([94, 114], [0.88, 1], [0.09, 1]),
  'gold golden mustard': createRegion([74, 100], [0.68, 0.9], [0.1, 1]),
  amber: createRegion([58, 86], [0.66, 0.86], [0.12, 1]),
  'cream ivory': createRegion([60, 112], [0.92, 1], [0.012, 0.065]),
  'tan sand': createRegion([55, 95], [0.68, 0.9], [0.035, 0.1]),
  'peach apricot': createRegion([35, 72], [0.79, 0.93], [0.045, 0.14]),
  'coral salmon': createRegion([18, 44], [0.66, 0.8], [0.11, 0.21]),
  'rust terracotta copper': createRegion([30, 58], [0.44, 0.68], [0.09, 0.17]),
  'crimson scarlet ruby': createRegion([10, 34], [0.45, 0.65], [0.16, 1]),
  'burgundy maroon wine': createRegion([350, 392], [0.22, 0.44], [0.06, 0.17]),
  'rose blush': createRegion([345, 385], [0.68, 0.93], [0.03, 0.16]),
  'rose-gold': createRegion([10, 55], [0.6, 0.9], [0.04, 0.11]),
  'magenta fuchsia': createRegion([320, 360], [0.48, 0.74], [0.18, 1]),
  'plum aubergine': createRegion([310, 352], [0.22, 0.5], [0.05, 0.17]),
  mauve: createRegion([305, 360], [0.52, 0.8], [0.03, 0.11]),
  'lavender lilac': createRegion([282, 328], [0.72, 0.94], [0.025, 0.15]),
  violet: createRegion([284, 318], [0.38, 0.72], [0.14, 1]),
  periwinkle: createRegion([266, 290], [0.64, 0.87], [0.05, 0.18]),
  indigo: createRegion([270, 303], [0.22, 0.52], [0.08, 1]),
  slate: createRegion([215, 285], [0.34, 0.66], [0.015, 0.06]),
  'charcoal graphite': createRegion(ANY_HUE, [0.17, 0.4], [0, 0.03]),
  silver: createRegion(ANY_HUE, [0.68, 0.92], [0, 0.025]),
};

const MODIFIERS = {
  'light pale pastel baby': createRegion(ANY_HUE, [0.76, 1.01], [0, 0.16]),
  'dark deep': createRegion(ANY_HUE, [0, 0.46], [0, 1]),
  'bright hot neon electric': createRegion(ANY_HUE, [0.48, 1], [0.15, 1]),
  'muted dusty': createRegion(ANY_HUE, [0.35, 0.85], [0, 0.09]),
};

function indexByWord(
  entries: [string, ColorPredicate][],
): Map<string, ColorPredicate> {
  return new Map(
    entries.flatMap(([words, predicate]) =>
      words.split(' ').map(word => [word.replace('-', ''), predicate] as const),
    ),
  );
}

const PREDICATES_BY_NAME = indexByWord([
  ...Object.entries(SHADES),
  ...Object.entries(COLOR_FAMILY_TERMS).map<[string, ColorPredicate]>(
    ([family, words]) => [
      words.join(' '),
      color => getColorFamily(color) === family,
    ],
  ),
]);
const PREDICATES_BY_MODIFIER = indexByWord(Object.entries(MODIFIERS));

/** Without its #, a code needs a digit, since "facade" is a word. */
const HEX_CODE = /^(#[\da-f]{3}|(#|(?=.*\d))[\da-f]{6})$/;
/** In OKLab. */
const MAX_HEX_CODE_DISTANCE = 0.1;

function createProximityPredicate(target: Oklch): ColorPredicate {
  return color =>
    Math.hypot(
      color.lightness - target.lightness,
      getChromaticDistance(color, target),
    ) <= MAX_HEX_CODE_DISTANCE;
}

/** Reads a whole colour term without spaces, such as "navy", "blues", "lightblue" or "#0a2540". */
export function parseColorTerm(term: string): ColorPredicate | undefined {
  if (HEX_CODE.test(term)) {
    return createProximityPredicate(convertToOklch(parseHexColor(term)));
  }
  const name = getSingular(term);
  for (const [modifier, matchesModifier] of PREDICATES_BY_MODIFIER) {
    const matchesName =
      name.startsWith(modifier) &&
      PREDICATES_BY_NAME.get(name.slice(modifier.length));
    if (matchesName) {
      return color => matchesModifier(color) && matchesName(color);
    }
  }
  return PREDICATES_BY_NAME.get(name);
}

/** Matches the colours of every name that starts with `prefix`. */
export function parseColorPrefix(prefix: string): ColorPredicate {
  const predicates = [...PREDICATES_BY_NAME]
    .filter(([name]) => name.startsWith(prefix))
    .map(([, predicate]) => predicate);
  return color => predicates.some(predicate => predicate(color));
}
