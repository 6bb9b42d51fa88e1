import {
  converter,
  convertHslToRgb,
  convertHwbToRgb,
  modeHsl,
  modeHwb,
  modeLab,
  modeLch,
  modeOklab,
  modeOklch,
  modeP3,
  modeRgb,
  parse,
  useMode as registerMode,
  type Color as CssColor,
} from 'culori/fn';
import { clamp } from '../utils/math';
import { formatHexColor } from './hex';
import { convertFromOklch, isInGamut } from './oklch';
import type { Color, ColorSpace } from './types';

registerMode(modeRgb);
registerMode(modeHsl);
registerMode(modeHwb);
registerMode(modeLab);
registerMode(modeLch);
registerMode(modeOklab);
registerMode(modeOklch);
registerMode(modeP3);

const P3_HEX_PREFIX = /^p3\s*(?=#)/;
/** Soft hyphen, zero-width and bidirectional marks, and the byte-order mark. */
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SURROUNDING_PUNCTUATION = /[;"'‘’“”]|[,.](?=[\s"'’”]*$)/g;
const MAX_QUOTED_LENGTH = 24;

/** Clamps each channel as CSS does. culori omits a channel written as `none`. */
function createColor(
  { r = 0, g = 0, b = 0, alpha = 1 },
  space: ColorSpace,
): Color {
  return {
    r: clamp(r, 0, 1),
    g: clamp(g, 0, 1),
    b: clamp(b, 0, 1),
    a: clamp(alpha, 0, 1),
    space,
  };
}

function convertCssColor(cssColor: CssColor): Color | null {
  switch (cssColor.mode) {
    case 'rgb':
      return createColor(cssColor, 'srgb');
    case 'hsl':
      return createColor(convertHslToRgb(cssColor), 'srgb');
    case 'hwb':
      return createColor(convertHwbToRgb(cssColor), 'srgb');
    case 'p3':
      return createColor(cssColor, 'p3');
    case 'lab':
    case 'lch':
    case 'oklab':
    case 'oklch': {
      const { l = 0, c = 0, h = 0, alpha } = converter('oklch')(cssColor);
      const oklch = { lightness: l, chroma: c, hue: h };
      const space = isInGamut(oklch, 'srgb') ? 'srgb' : 'p3';
      return createColor({ ...convertFromOklch(oklch, space), alpha }, space);
    }
    default:
      return null;
  }
}

function parseCssColor(text: string, defaultAlpha: number): Color | null {
  let cssColor: CssColor | undefined;
  try {
    cssColor = parse(text);
  } catch {
    // culori throws a TypeError on an unknown unit, as in `rgb(1px 2 3)`.
    return null;
  }
  const color = cssColor
    ? convertCssColor({ ...cssColor, alpha: cssColor.alpha ?? defaultAlpha })
    : null;
  // An overflowing hue such as `1e999` converts to NaN.
  return color && Number.isFinite(color.r + color.g + color.b) ? color : null;
}

/**
 * Removes invisible characters, the spaces that CSS forbids in `# 635BFF` and
 * `rgb (…)`, and converts full-width forms to ASCII.
 */
export function normalizeColorText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/#[^\S\n]+(?=[\da-f]{6}(?:[\da-f]{2})?\b|[\da-f]{3}\s*$)/gi, '#')
    .replace(/\b(rgba?|hsla?|oklch|color)\s+\(/gi, '$1(')
    .trim();
}

/**
 * Reads one CSS colour, a hex code without its `#`, or the `P3 #RRGGBB` form of
 * `formatColorText`. Returns null for anything else. Text that states no opacity
 * gets `defaultAlpha`.
 */
export function parseColorText(text: string, defaultAlpha = 1): Color | null {
  const cssText = normalizeColorText(text)
    .replace(SURROUNDING_PUNCTUATION, ' ')
    .trim()
    .toLowerCase();
  const color = parseCssColor(cssText.replace(P3_HEX_PREFIX, ''), defaultAlpha);
  return color && P3_HEX_PREFIX.test(cssText)
    ? { ...color, space: 'p3' }
    : color;
}

/** A plain hex code always means sRGB, so a Display P3 colour gets a prefix. */
export function formatColorText(color: Color): string {
  const hex = formatHexColor(color);
  return color.space === 'p3' ? `P3 ${hex}` : hex;
}

/** Quotes the user's `text` for an error message, shortened to fit a field. */
export function quoteColorText(text: string): string {
  const characters = [...text.trim()];
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}
