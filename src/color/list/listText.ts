import { normalizeColorText } from '../colorText';
import { findColorCodes } from './colorCodes';

const LINE_BREAK = /\r\n?|[\u0085\u2028\u2029]/g;
/** Block, HTML, `//` and `# ` comments. A URL's slashes and a spaced hex code are not comments. */
const COMMENT = /\/\*[^]*?\*\/|<!--[^]*?-->|(?<![:\w])\/\/.*|(?<!\S)#+ .*/g;
const COMMENT_MARKER = /\/\*|\*\/|<!--|-->|(?<![:\w])\/\/|(?<!\S)#+ /g;
const URL = /\b(?:https?:\/\/)?[\w.-]{1,64}\.[a-z]{2,}\/[^\s"'()<>]*/gi;
/** The last path segment of a URL, or its `colors` parameter: where palette sites put the codes. */
const URL_COLORS = /[?&]colou?rs=([^&]+)|([^/?]+)\/?(?:\?(?!.*colou?rs=).*)?$/i;
const CONCATENATED_HEX_CODES = /(?<![\w-])(?:[\da-f]{6}){2,}\b/gi;
/** Its condition can name a colour that is not part of the palette. */
const FEATURE_QUERY = /@supports[^{\n]*/g;
const UUID = /\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/gi;

interface ListText {
  body: string;
  /** Comments and identifiers, which can hold text that looks like a colour. */
  removedTexts: string[];
}

function hasColorCodes(text: string): boolean {
  return findColorCodes(text).codes.length > 0;
}

function removeCommentMarkers(comment: string): string {
  return comment.replace(COMMENT_MARKER, ' ');
}

function extractUrlColors(url: string): string {
  const [, parameter, segment] = URL_COLORS.exec(url) ?? [];
  return parameter ?? segment ?? '';
}

/**
 * Normalises pasted `text`, reduces URLs to their codes and takes out comments,
 * unless the only codes are in the comments.
 */
export function prepareListText(text: string): ListText {
  const removedTexts: string[] = [];
  const removeText = (matchedText: string) => {
    removedTexts.push(removeCommentMarkers(matchedText));
    return ' ';
  };
  const normalized = normalizeColorText(text.replace(LINE_BREAK, '\n')).replace(
    UUID,
    removeText,
  );
  const isCommentedOut =
    hasColorCodes(normalized) &&
    !hasColorCodes(normalized.replace(COMMENT, ' '));
  const body = normalized
    .replace(COMMENT, isCommentedOut ? removeCommentMarkers : removeText)
    .replace(FEATURE_QUERY, removeText)
    .replace(URL, extractUrlColors)
    .replace(CONCATENATED_HEX_CODES, codes => codes.replace(/.{6}/g, '$& '));
  return { body, removedTexts };
}
