import { parseColorText } from '../colorText';
import type { Color } from '../types';

/** Six-letter words that consist of hex digits. */
const HEX_WORDS = 'accede|beaded|bedded|beefed|decade|deface|efface|facade';
const SWIFT_NUMBER = String.raw`\s*[\d.]+(?:\s*\/\s*255(?:\.0)?)?\s*`;

interface Notation {
  pattern: RegExp;
  /** Rewrites a match of `pattern` as text that `parseColorText` reads. */
  convertToCss: (code: string) => string;
}

/** The text of one colour, and its index in the pasted text. */
export interface ColorCode {
  index: number;
  text: string;
  /** Null for text that is plainly meant as a colour but is malformed. */
  color: Color | null;
}

function convertArgbToCss(code: string): string {
  const digits = code.replace(/^(0x|#)/i, '');
  return `#${digits.slice(-6)}${digits.slice(0, -6)}`;
}

function convertSwiftToCss(code: string): string {
  const [red, green, blue, alpha = 1] = code
    .split(':')
    .slice(1)
    .map(value => parseFloat(value) / (value.includes('/') ? 255 : 1));
  const space = /displayP3/i.test(code) ? 'display-p3' : 'srgb';
  return `color(${space} ${red} ${green} ${blue} / ${alpha})`;
}

const keepCode = (code: string) => code;

/** Where two notations match the same text, the earlier one reads it. */
const NOTATIONS: Notation[] = [
  // Flutter, Compose and Android resources put the alpha first.
  {
    pattern:
      /\b0x(?:[\da-f]{2})?[\da-f]{6}\b|#[\da-f]{8}(?=\s*<\/(?:color|item)>)/gi,
    convertToCss: convertArgbToCss,
  },
  {
    pattern: new RegExp(
      String.raw`\b(?:displayP3,?\s*)?red:${SWIFT_NUMBER},?\s*green:${SWIFT_NUMBER},?\s*blue:${SWIFT_NUMBER}(?:,?\s*(?:alpha|opacity):${SWIFT_NUMBER})?(?=[)\]])`,
      'gi',
    ),
    convertToCss: convertSwiftToCss,
  },
  {
    pattern:
      /(?<![\w.])(?:(?:rgba?|hsla?|hwb|(?:ok)?l(?:ab|ch))\(\s*(?:[\d.+-]|none)|color\(\s*(?:display-p3|srgb)\b)[^()]*\)/gi,
    convertToCss: keepCode,
  },
  // Also matches a code with a digit missing or mistyped, so that it is reported.
  {
    pattern:
      /(?:\bp3 ?)?#(?:[\da-f]{3,}|(?=[a-z]*\d)[\da-z]{6})(?![\p{L}\d_]|\s*\{)/giu,
    convertToCss: keepCode,
  },
  // A bare code, but not a word, a date, a fraction or a JSON number.
  {
    pattern: new RegExp(
      String.raw`(?<![\w$@]|\d\.|": ?)(?!${HEX_WORDS}|[A-F][a-f]{5}\b|(?:19|20)\d{6})[\da-fA-F]{6}(?:[\da-fA-F]{2})?\b(?!\.\w)`,
      'g',
    ),
    convertToCss: keepCode,
  },
];

/** Stands for each character of a code once it is read. Unicode reserves it for this use. */
export const CODE_MASK = '\uFFFC';

/** Returns the codes in `text`, and `text` with each of them masked at its own length. */
export function findColorCodes(text: string) {
  const codes: ColorCode[] = [];
  let maskedText = text;
  for (const { pattern, convertToCss } of NOTATIONS) {
    maskedText = maskedText.replace(pattern, (code, index: number) => {
      codes.push({
        index,
        text: code,
        color: parseColorText(convertToCss(code)),
      });
      return CODE_MASK.repeat(code.length);
    });
  }
  return { codes, maskedText };
}
