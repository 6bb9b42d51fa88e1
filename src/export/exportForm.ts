import type { Size } from '../utils/geometry';
import { parseCustomSize, type SizeText } from './customSize';
import { DEFAULT_ENCODING_OPTIONS, type EncodingOptions } from './exportPlan';
import type { ExportFormat } from './formats';
import type { NamedSizeId } from './namedSizes';

export type SizeId = NamedSizeId | 'custom';

/** The user's choices in the Export sheet, before any limit is applied. */
export interface ExportForm extends EncodingOptions {
  format: ExportFormat;
  /** Applies while `sizeIds` is empty. */
  longEdge: number;
  /** The user kept `longEdge` after the memory warning. */
  isMemoryRiskAccepted: boolean;
  sizeIds: SizeId[];
  /** Null until Custom is first ticked. */
  customSize: { text: SizeText; lastValidSize: Size } | null;
  /** Adds the light or dark counterpart at each size. */
  hasCounterpart: boolean;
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
    sizeIds: [],
    customSize: null,
    hasCounterpart: false,
  };
}

/** Choosing a long edge a second time overrides the memory warning. */
export function chooseLongEdge(form: ExportForm, longEdge: number): ExportForm {
  const isRepeated = form.sizeIds.length === 0 && longEdge === form.longEdge;
  return { ...form, longEdge, sizeIds: [], isMemoryRiskAccepted: isRepeated };
}

export function toggleSize(form: ExportForm, sizeId: SizeId): ExportForm {
  const sizeIds = form.sizeIds.includes(sizeId)
    ? form.sizeIds.filter(id => id !== sizeId)
    : [...form.sizeIds, sizeId];
  return { ...form, sizeIds };
}

/** `initialSize` fills the fields the first time. */
export function toggleCustomSize(
  form: ExportForm,
  initialSize: Size,
): ExportForm {
  const { width, height } = initialSize;
  const customSize = form.customSize ?? {
    text: { width: String(width), height: String(height) },
    lastValidSize: initialSize,
  };
  return { ...toggleSize(form, 'custom'), customSize };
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
