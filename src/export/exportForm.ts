import { getPixelSize, type AspectRatio } from '../document/aspectRatio';
import type { Size } from '../utils/geometry';
import { parseEdge } from './customSize';
import { DEFAULT_ENCODING_OPTIONS, type EncodingOptions } from './exportPlan';
import { MAX_LONG_EDGE, type ExportFormat } from './formats';
import { exceedsSafeMemory, selectSafeLongEdge } from './memoryEstimate';

export type SizeOption = number | 'custom';
export type SizeText = Record<keyof Size, string>;

/** The user's choices in the Export sheet, before any limit is applied. */
export interface ExportForm extends EncodingOptions {
  format: ExportFormat;
  longEdge: number;
  /** The user kept `longEdge` after the memory warning. */
  isMemoryRiskAccepted: boolean;
  isCustomSize: boolean;
  /** Null until Custom is first chosen. */
  customSize: { text: SizeText; lastValidSize: Size } | null;
}

export interface SizeSelection {
  /** While the typed size is invalid, the last valid one. */
  size: Size;
  isValid: boolean;
  selectedOption: SizeOption;
  /** The requested size, when it needs the memory warning. */
  riskySize: Size | null;
}

export function createExportForm(
  format: ExportFormat,
  longEdge: number,
): ExportForm {
  return {
    ...DEFAULT_ENCODING_OPTIONS,
    format,
    longEdge,
    isMemoryRiskAccepted: false,
    isCustomSize: false,
    customSize: null,
  };
}

export function toSizeText({ width, height }: Size): SizeText {
  return { width: String(width), height: String(height) };
}

function parseCustomSize(text: SizeText, format: ExportFormat): Size | null {
  const width = parseEdge(text.width, format).pixelCount;
  const height = parseEdge(text.height, format).pixelCount;
  return width === undefined || height === undefined ? null : { width, height };
}

export function resolveSize(
  form: ExportForm,
  aspectRatio: AspectRatio,
  availableByteCount: number | null,
): SizeSelection {
  const getSizeIfRisky = (size: Size) =>
    exceedsSafeMemory(size, availableByteCount) ? size : null;

  if (form.isCustomSize && form.customSize) {
    const typedSize = parseCustomSize(form.customSize.text, form.format);
    return {
      size: typedSize ?? form.customSize.lastValidSize,
      isValid: typedSize !== null,
      selectedOption: 'custom',
      riskySize: typedSize && getSizeIfRisky(typedSize),
    };
  }
  const requestedLongEdge = Math.min(form.longEdge, MAX_LONG_EDGE[form.format]);
  const longEdge = form.isMemoryRiskAccepted
    ? requestedLongEdge
    : selectSafeLongEdge(aspectRatio, requestedLongEdge, availableByteCount);
  return {
    size: getPixelSize(aspectRatio, longEdge),
    isValid: true,
    selectedOption: longEdge,
    riskySize: getSizeIfRisky(getPixelSize(aspectRatio, requestedLongEdge)),
  };
}

/** Choosing a size a second time overrides the memory warning. */
export function chooseSizeOption(
  form: ExportForm,
  option: SizeOption,
  currentSize: Size,
): ExportForm {
  if (option === 'custom') {
    const customSize = form.customSize ?? {
      text: toSizeText(currentSize),
      lastValidSize: currentSize,
    };
    return { ...form, isCustomSize: true, customSize };
  }
  return {
    ...form,
    isCustomSize: false,
    longEdge: option,
    isMemoryRiskAccepted: !form.isCustomSize && option === form.longEdge,
  };
}

export function setCustomSizeText(
  form: ExportForm,
  text: SizeText,
): ExportForm {
  const lastValidSize =
    parseCustomSize(text, form.format) ?? form.customSize?.lastValidSize;
  return lastValidSize
    ? { ...form, customSize: { text, lastValidSize } }
    : form;
}
