import type { Size } from '../utils/geometry';
import { MAX_LONG_EDGE, type ExportFormat } from './formats';

const MIN_EDGE = 16;

export type SizeText = Record<keyof Size, string>;

type ParsedEdge =
  | { pixelCount: number; errorMessage?: undefined }
  | { pixelCount?: undefined; errorMessage: string };

// Arabic, Persian and full-width keypads. Each block's low four bits are the digit.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const THOUSANDS_SEPARATORS = /[,.'’](?=\d{3}(\D|$))/g;

/** Reads a width or height as people type it, such as `1 920`, `1,920` or `1920px`. */
export function parseEdge(text: string, format: ExportFormat): ParsedEdge {
  const digits = text
    .replace(NON_ASCII_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\s/g, '')
    .replace(/(px|pixels?)$/i, '')
    .replace(THOUSANDS_SEPARATORS, '');
  if (!/^\d+$/.test(digits)) {
    return { errorMessage: 'Enter a whole number of pixels' };
  }
  const pixelCount = Number(digits);
  if (pixelCount < MIN_EDGE || pixelCount > MAX_LONG_EDGE[format]) {
    return {
      errorMessage: `Use ${MIN_EDGE} to ${MAX_LONG_EDGE[format]} pixels`,
    };
  }
  if (format === 'mp4' && pixelCount % 2 !== 0) {
    return {
      errorMessage: `MP4 needs an even number: try ${pixelCount - 1} or ${pixelCount + 1}`,
    };
  }
  return { pixelCount };
}

export function parseCustomSize(
  text: SizeText,
  format: ExportFormat,
): Size | null {
  const width = parseEdge(text.width, format).pixelCount;
  const height = parseEdge(text.height, format).pixelCount;
  return width === undefined || height === undefined ? null : { width, height };
}
