import { parseColorText } from '../colorText';
import { CODE_MASK, type ColorCode } from './colorCodes';

/** Text between list separators. */
const ITEM = /[^,;|\n{}]+/g;
/** Captures an item's key or function name, then its value. */
const KEY_AND_VALUE = /^(.*[:=(])?(.*)$/;
/** Keys whose value is text, even when it is a colour's name. */
const TEXT_KEY = /(?:name|title|label|id|description|family|type|comment)\W*$/i;
/** Variables, design token values and CSS colour properties. */
const COLOR_KEY =
  /^\s*(?:--|[$@]|"\$?value")|^\s*(?:[a-z-]*color|background|fill|stroke)\s*:/;
const OPEN_GRADIENT = /gradient\([^)]*$/i;
/** A first line that has only words. */
const HEADING = /^[\p{L} ]+\n/u;
/** Unread values in a table, which the names beside them label. */
const NUMBER_CELLS = /\d[",;\t ]+\d/;
const WORD = /[\p{L}\d.%]+/gu;
/** List numbers, stop positions and scale steps. `333` is a short hex code instead. */
const NUMBER = /^(?!(\d)\1\1$)[\d.]+(?:%|deg|px)?$/;
/** A gradient's stops are within this many characters of its opening. */
const MAX_GRADIENT_LENGTH = 400;

/** Reads `value` when it consists of colour names or short hex codes alone. */
function readNames(value: string, offset: number): ColorCode[] {
  const words = [...value.matchAll(WORD)].filter(
    ([word]) => !NUMBER.test(word),
  );
  const [first, ...others] = words;
  const last = others.at(-1);
  // "Light blue" is one name, not an unknown word and a colour.
  const joinedColor = last && parseColorText(words.join(''));
  if (first && joinedColor && /[g-z]/i.test(value)) {
    const text = value.slice(first.index, last.index + last[0].length);
    return [{ index: offset + first.index, text, color: joinedColor }];
  }
  const codes = words.map(({ 0: text, index }) => ({
    index: offset + index,
    text,
    color: parseColorText(text),
  }));
  return codes.every(code => code.color) ? codes : [];
}

/**
 * Returns the names in `maskedText` that are colours rather than labels. A name
 * beside a code labels it, and so do loose names that pair off with the text's
 * `codeCount` codes, as in a table.
 */
export function findColorNames(
  maskedText: string,
  codeCount: number,
): ColorCode[] {
  const valueNames: ColorCode[] = [];
  const looseItems: ColorCode[][] = [];
  for (const { 0: item, index } of maskedText.matchAll(ITEM)) {
    const [, key = '', value = ''] = KEY_AND_VALUE.exec(item) ?? [];
    if (
      item.includes(CODE_MASK) ||
      TEXT_KEY.test(key) ||
      !/\p{L}|(\d)\1\1/u.test(value)
    ) {
      continue;
    }
    const valueIndex = index + key.length;
    const names = readNames(value, valueIndex);
    const context = maskedText.slice(
      Math.max(0, valueIndex - MAX_GRADIENT_LENGTH),
      valueIndex,
    );
    if (COLOR_KEY.test(key) || OPEN_GRADIENT.test(context)) {
      valueNames.push(...names.filter(({ text }) => /[g-z]/i.test(text)));
    } else {
      looseItems.push(names);
    }
  }
  const hasHeading = looseItems.length === 1 && HEADING.test(maskedText);
  const hasOtherWords = looseItems.some(names => names.length === 0);
  const areLabels =
    (codeCount > 0 || NUMBER_CELLS.test(maskedText)) &&
    (hasHeading || hasOtherWords || looseItems.length === codeCount);
  return areLabels ? valueNames : [...valueNames, ...looseItems.flat()];
}
