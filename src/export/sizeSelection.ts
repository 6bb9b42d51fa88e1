import { getPixelSize, type AspectRatio } from '../document/aspectRatio';
import { findMaxBy } from '../utils/aggregate';
import type { Size } from '../utils/geometry';
import { parseCustomSize } from './customSize';
import type { ExportForm } from './exportForm';
import { MAX_LONG_EDGE } from './formats';
import {
  estimateMemoryByteCount,
  exceedsSafeMemory,
  selectSafeLongEdge,
} from './memoryEstimate';
import { listNamedSizes, type Screen } from './namedSizes';
import { isSameSize } from './sizes';

export interface SizeSelection {
  /** At least one, all different. An invalid typed size appears as the last valid one. */
  sizes: Size[];
  isValid: boolean;
  /** Null while sizes are ticked. */
  longEdge: number | null;
  /** The largest requested size, when it needs the memory warning. */
  riskySize: Size | null;
}

interface SizeLimits {
  aspectRatio: AspectRatio;
  screen: Screen;
  availableByteCount: number | null;
}

function resolveLongEdge(form: ExportForm, limits: SizeLimits): SizeSelection {
  const { aspectRatio, availableByteCount } = limits;
  const requestedLongEdge = Math.min(form.longEdge, MAX_LONG_EDGE[form.format]);
  const requestedSize = getPixelSize(aspectRatio, requestedLongEdge);
  const isRisky = exceedsSafeMemory(requestedSize, availableByteCount);
  const longEdge = form.isMemoryRiskAccepted
    ? requestedLongEdge
    : selectSafeLongEdge(aspectRatio, requestedLongEdge, availableByteCount);
  return {
    sizes: [getPixelSize(aspectRatio, longEdge)],
    isValid: true,
    longEdge,
    riskySize: isRisky ? requestedSize : null,
  };
}

function resolveTickedSizes(
  { sizeIds, format, customSize }: ExportForm,
  { screen, availableByteCount }: SizeLimits,
): SizeSelection {
  const sizes = listNamedSizes(screen, format)
    .filter(({ id }) => sizeIds.includes(id))
    .map(({ size }) => size);
  let isValid = true;
  if (customSize && sizeIds.includes('custom')) {
    const typedSize = parseCustomSize(customSize.text, format);
    isValid = typedSize !== null;
    sizes.push(typedSize ?? customSize.lastValidSize);
  }
  const largestSize = findMaxBy(sizes, estimateMemoryByteCount);
  const isRisky = isValid && exceedsSafeMemory(largestSize, availableByteCount);
  return {
    sizes: sizes.filter(
      size => size === sizes.find(other => isSameSize(size, other)),
    ),
    isValid,
    longEdge: null,
    riskySize: isRisky ? largestSize : null,
  };
}

export function resolveSizes(
  form: ExportForm,
  limits: SizeLimits,
): SizeSelection {
  return form.sizeIds.length > 0
    ? resolveTickedSizes(form, limits)
    : resolveLongEdge(form, limits);
}
