import type { Color } from '../document/types';
import { parseColorText, removeStraySpaces } from './colorText';
import { getColorDistance } from './distance';

const CSS_COMMENT = /\/\*[^]*?\*\//g;
/** A CSS custom property or a Sass variable: its name, then its value. */
const VARIABLE_DECLARATION = /((?:--|\$)\w[\w-]*)\s*:([^;}\n]*)/g;
/** Captures the last path segment, where palette sites put the colours. */
const PALETTE_URL =
  /(?:https?:\/\/)?\b[\w.-]+\.[a-z]{2,}\/(?:[^\s/?]+\/)*([^\s/?]+)\S*/gi;
/** A name before a colour, as in `Primary: #635BFF` or a JSON object. */
const COLOR_LABEL = /(^|[,;{\n])[^,;{\n#():]*:/g;
const CONCATENATED_HEX_CODES = /\b(?:[\da-f]{6}){2,}\b/gi;
/** A CSS function, a `P3 #…` code, or a run of characters between separators. */
const COLOR_TOKEN =
  /[a-z]+\([^()]*\)|(?:p3\s*#|#)?[^\s#,;|"'`‘’“”[\]{}•*–—-]+/gi;
/** Three or four decimal digits that are not all the same. */
const CHANNEL_NUMBER = /^(?!(\d)\1+$)\d{3,4}$/;
/** Covers the rounding of a P3 value that was written from an sRGB colour. */
const FALLBACK_TOLERANCE = 0.0003;

export interface ColorList {
  colors: Color[];
  unreadableTokens: string[];
}

interface ListEntry {
  /** Entries that share a key are alternative values of one colour. */
  key: string;
  token: string;
}

function findVariableEntries(text: string): ListEntry[] {
  return [...text.matchAll(VARIABLE_DECLARATION)].map(
    ([, key = '', value = '']) => ({ key, token: value.trim() }),
  );
}

function findListEntries(text: string): ListEntry[] {
  const tokens = removeStraySpaces(text)
    .replace(PALETTE_URL, '$1')
    .replace(COLOR_LABEL, '$1')
    .replace(CONCATENATED_HEX_CODES, codes => codes.replace(/.{6}/g, '$& '))
    .match(COLOR_TOKEN);
  return (tokens ?? []).map((token, index) => ({ key: String(index), token }));
}

/** Reads pasted text: a separated list, a palette URL, JSON or CSS variables. */
export function parseColorList(text: string): ColorList {
  const uncommentedText = text.replace(CSS_COMMENT, ' ');
  const variableEntries = findVariableEntries(uncommentedText);
  const entries =
    variableEntries.length > 0
      ? variableEntries
      : findListEntries(uncommentedText);

  const colorsByKey = new Map<string, Color>();
  const unreadableTokens: string[] = [];
  for (const { key, token } of entries) {
    // "255, 128, 100" is one colour's channels, not three short hex codes.
    const color = CHANNEL_NUMBER.test(token) ? null : parseColorText(token);
    const fallback = colorsByKey.get(key);
    if (!color) {
      unreadableTokens.push(token);
    } else if (
      !fallback ||
      getColorDistance(fallback, color) > FALLBACK_TOLERANCE
    ) {
      colorsByKey.set(key, color);
    }
  }
  return { colors: [...colorsByKey.values()], unreadableTokens };
}
