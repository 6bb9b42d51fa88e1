import { parseColorText } from '../colorText';
import { CODE_MASK, type ColorCode } from './colorCodes';

/** A line, or a variable's declaration within one. */
const STATEMENT = /(?:--|\$)[\w-]+\s*:[^;}\n]*|(?:(?!--\w|\$\w)[^\n])+/g;
const VARIABLE = /^(?:--|\$)/;
const HSL_CHANNELS =
  /(?<![\w.-])(\d[\d.]*)(?:deg|°)?[ ,\t]+([\d.]+%)[ ,\t]+([\d.]+%)(?: *\/ *([\d.]+%?))?/;
/** Exactly three whole numbers in a row, each with or without its channel's name. */
const RGB_CHANNELS =
  /(?<![\w.+-]|\d[ ,;/|"\t]{1,4})(?:r(?:ed)?["=: ]*)?(\d{1,3})(?:\.0+)?[ ,;/|"\t]+(?:g(?:reen)?["=: ]*)?(\d{1,3})(?:\.0+)?[ ,;/|"\t]+(?:b(?:lue)?["=: ]*)?(\d{1,3})(?:\.0+)?(?![\w.%]|[ ,;/|"\t]+(?:a(?:lpha)?["=: ]+)?[\d.])/i;
/** Names of other models whose channels are also three numbers. */
const OTHER_MODEL = /\b(?:hs[bv]|hwb|cmyk?|(?:ok)?l(?:ab|ch)|components)\b/i;
/** A table's header that has the channels in another order than red, green, blue. */
const REORDERED_HEADER =
  /\b(?:(?:b|blue)[",;\t]+(?:r|g|red|green)|(?:g|green)[",;\t]+(?:r|red))\b/i;

function readChannels(
  statement: string,
  needsLabel: boolean,
): ColorCode | null {
  const isVariable = VARIABLE.test(statement);
  if (statement.includes(CODE_MASK) || OTHER_MODEL.test(statement)) {
    return null;
  }
  const isHsl = /hsl/i.test(statement);
  const hsl = HSL_CHANNELS.exec(statement);
  if (hsl && (isVariable || isHsl || !needsLabel)) {
    const [text, hue, saturation, lightness, alpha = 1] = hsl;
    const color = parseColorText(
      `hsl(${hue} ${saturation} ${lightness} / ${alpha})`,
    );
    return { index: hsl.index, text, color };
  }
  const rgb = isHsl ? null : RGB_CHANNELS.exec(statement);
  if (rgb && (isVariable || /rgb/i.test(statement) || !needsLabel)) {
    const [text, ...channels] = rgb;
    const color = parseColorText(`rgb(${channels.join(' ')})`);
    return channels.every(channel => Number(channel) <= 255)
      ? { index: rgb.index, text, color }
      : null;
  }
  return null;
}

/**
 * Reads channels written without a function, as in `--primary: 0 100% 50%` or
 * `RGB 10, 37, 64`. With `hasCodes`, numbers that nothing marks as channels are left.
 */
export function findBareChannels(text: string, hasCodes: boolean) {
  const needsLabel = hasCodes || REORDERED_HEADER.test(text);
  const codes: ColorCode[] = [];
  const maskedText = text.replace(STATEMENT, (statement, offset: number) => {
    const code = readChannels(statement, needsLabel);
    if (!code) {
      return statement;
    }
    codes.push({ ...code, index: offset + code.index });
    return statement.replace(code.text, CODE_MASK.repeat(code.text.length));
  });
  return { codes, maskedText };
}
