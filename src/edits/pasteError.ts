import { quoteColorText } from '../color/colorText';
import { MAX_LIST_TEXT_LENGTH, type ColorList } from '../color/list/colorList';
import { SWATCH_COUNT_RANGE } from '../document/limits';
import type { Swatch } from '../document/types';
import { mergeWithLocked } from './recolor/recolorDesign';

const MAX_NAMED_TOKEN_COUNT = 3;

/** Quotes up to `maxCount` of `texts`, and counts the rest. */
export function quoteTexts(texts: string[], maxCount: number): string {
  const quoted = texts.slice(0, maxCount).map(quoteColorText).join(', ');
  return texts.length > maxCount
    ? `${quoted} and ${texts.length - maxCount} more`
    : quoted;
}

/** Returns the message for a list that cannot replace the unlocked swatches of `palette`. */
export function findPasteError(
  palette: Swatch[],
  { colors, unreadableTokens, skippedTexts, isTooLong }: ColorList,
): string | undefined {
  if (isTooLong) {
    return `That is too long. Paste at most ${MAX_LIST_TEXT_LENGTH.toLocaleString('en-GB')} characters.`;
  }
  if (unreadableTokens.length > 0) {
    return `Can't read ${quoteTexts(unreadableTokens, MAX_NAMED_TOKEN_COUNT)}`;
  }
  if (colors.length === 0) {
    return skippedTexts.length > 0
      ? 'There is no colour in this text'
      : 'Type or paste at least one colour';
  }
  const swatchCount = mergeWithLocked(palette, colors).length;
  return swatchCount > SWATCH_COUNT_RANGE.max
    ? `That makes ${swatchCount} swatches. A palette holds at most ${SWATCH_COUNT_RANGE.max}.`
    : undefined;
}
