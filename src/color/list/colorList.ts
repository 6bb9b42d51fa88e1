import type { Color } from '../types';
import { findBareChannels } from './bareChannels';
import { CODE_MASK, findColorCodes, type ColorCode } from './colorCodes';
import { findColorNames } from './colorNames';
import { prepareListText } from './listText';
import { mergeRepeats } from './mergeRepeats';

const FRAGMENT_SEPARATOR = new RegExp(`[,;|\\n{}${CODE_MASK}]+`);
/** From the first letter, digit or variable prefix to the last letter, digit or unit. */
const FRAGMENT_CONTENT = /(?:--|[#$@])?[\p{L}\d](?:.*[\p{L}\d%°])?/u;

/** Several times the style sheet of a full palette. */
export const MAX_LIST_TEXT_LENGTH = 20_000;

export interface ColorList {
  /** In their order in the text, each once. */
  colors: Color[];
  /** Text that is plainly meant as a colour but is malformed. */
  unreadableTokens: string[];
  /** Every other piece of text, each once: labels, comments, other values. */
  skippedTexts: string[];
  /** The number of codes that restate one of `colors`. */
  repeatCount: number;
  /** Text over `MAX_LIST_TEXT_LENGTH` is not read at all. */
  isTooLong: boolean;
}

function findSkippedTexts(maskedText: string): string[] {
  const fragments = maskedText
    .split(FRAGMENT_SEPARATOR)
    .flatMap(fragment => FRAGMENT_CONTENT.exec(fragment)?.[0] ?? [])
    .map(fragment => fragment.replace(/["`]/g, '').replace(/\s+/g, ' '));
  return [...new Set(fragments)];
}

function maskCode(text: string, code: ColorCode): string {
  const mask = CODE_MASK.repeat(code.text.length);
  return (
    text.slice(0, code.index) + mask + text.slice(code.index + mask.length)
  );
}

function getDistinctColors(codes: ColorCode[]): Color[] {
  return mergeRepeats(
    codes.flatMap(({ text, color }) => (color ? { text, color } : [])),
  );
}

/** Reads pasted text: a list, a table, a palette URL, a style sheet, design tokens or source code. */
export function parseColorList(text: string): ColorList {
  const isTooLong = text.length > MAX_LIST_TEXT_LENGTH;
  const { body, removedTexts } = prepareListText(isTooLong ? '' : text);
  const written = findColorCodes(body);
  const bare = findBareChannels(written.maskedText, written.codes.length > 0);
  const numericCodes = [...written.codes, ...bare.codes];
  const names = findColorNames(
    bare.maskedText,
    getDistinctColors(numericCodes).length,
  );
  const codes = [...numericCodes, ...names].sort(
    (first, second) => first.index - second.index,
  );

  const colors = getDistinctColors(codes);
  const unreadableTokens = codes
    .filter(code => !code.color)
    .map(code => code.text);
  const unreadText = names.reduce(maskCode, bare.maskedText);
  return {
    colors,
    unreadableTokens,
    skippedTexts: findSkippedTexts([unreadText, ...removedTexts].join('\n')),
    repeatCount: codes.length - unreadableTokens.length - colors.length,
    isTooLong,
  };
}
