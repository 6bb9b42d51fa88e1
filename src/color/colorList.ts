import { normalizeColorText, parseColorText } from './colorText';
import { getColorDistance } from './distance';
import type { Color } from './types';

const CSS_COMMENT = /\/\*[^]*?\*\//g;
/** A CSS custom property or a Sass variable: its name, then its value. */
const VARIABLE_DECLARATION = /((?:--|\$)\w[\w-]*)\s*:([^;}\n]*)/g;
/** Captures the last path segment, where palette sites put the colours. */
const PALETTE_URL =
  /(?:https?:\/\/)?\b[\w.-]+\.[a-z]{2,}\/(?:[^\s/?]+\/)*([^\s/?]+)\S*/gi;
/** A selector or at-rule, up to its opening brace. */
const CSS_PRELUDE = /(^|[;}\n])[^;}\n]*{/g;
/** A name before a colour, as in `Primary: #635BFF` or JSON. Captures the bare codes before it. */
const COLOR_LABEL =
  /((?:^|[,;{\n])(?: *[\da-f]{6}(?:[\da-f]{2})?(?= +[^\s:]))*)[^,;{\n#():]*:/gi;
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
  key: string | symbol;
  token: string;
}

function findListEntries(text: string): ListEntry[] {
  const tokens = text
    .replace(PALETTE_URL, '$1')
    .replace(COLOR_LABEL, '$1')
    .replace(CONCATENATED_HEX_CODES, codes => codes.replace(/.{6}/g, '$& '))
    .match(COLOR_TOKEN);
  return (tokens ?? []).map(token => ({ key: Symbol(token), token }));
}

/** Returns variables and the plain tokens between them, in their order in `text`. */
function findEntries(text: string): ListEntry[] {
  const declarations = [...text.matchAll(VARIABLE_DECLARATION)];
  if (declarations.length === 0) {
    return findListEntries(text);
  }
  const findEntriesBetween = (startIndex: number, endIndex: number) =>
    findListEntries(
      text.slice(startIndex, endIndex).replace(CSS_PRELUDE, '$1'),
    );

  const entries: ListEntry[] = [];
  let offset = 0;
  for (const declaration of declarations) {
    const [matchedText, key = '', value = ''] = declaration;
    entries.push(...findEntriesBetween(offset, declaration.index), {
      key,
      token: value.trim(),
    });
    offset = declaration.index + matchedText.length;
  }
  return [...entries, ...findEntriesBetween(offset, text.length)];
}

/** Reads pasted text: a separated list, a palette URL, JSON or CSS variables. */
export function parseColorList(text: string): ColorList {
  const entries = findEntries(
    normalizeColorText(text).replace(CSS_COMMENT, ' '),
  );

  const colorsByKey = new Map<ListEntry['key'], Color>();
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
