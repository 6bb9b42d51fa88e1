import type { Size } from '../utils/geometry';
import { MAX_LONG_EDGE, type ExportFormat } from './formats';
import { getLongEdge, scaleToLongEdge } from './sizes';

export type NamedSizeId =
  'phone' | 'tablet' | 'desktop' | 'slide' | 'story' | 'square';

export interface NamedSize {
  id: NamedSizeId;
  name: string;
  size: Size;
}

/** `width` and `height` are in points, and `scale` is pixels per point. */
export interface Screen extends Size {
  scale: number;
}

/** Android's boundary between phones and tablets, in points. */
const MIN_TABLET_SHORT_EDGE = 600;

const COMMON_SIZES: NamedSize[] = [
  { id: 'phone', name: 'Phone', size: { width: 1290, height: 2796 } },
  { id: 'tablet', name: 'Tablet', size: { width: 2048, height: 2732 } },
  { id: 'desktop', name: 'Desktop', size: { width: 2560, height: 1440 } },
  { id: 'slide', name: 'Slide', size: { width: 1920, height: 1080 } },
  { id: 'story', name: 'Story', size: { width: 1080, height: 1920 } },
  { id: 'square', name: 'Square', size: { width: 1080, height: 1080 } },
];

/** A phone's wallpaper is upright however the phone is held. A tablet's turns with it. */
function getOwnSize({ width, height, scale }: Screen): NamedSize {
  const shortEdge = Math.min(width, height);
  const toPixels = (pointCount: number) => Math.round(pointCount * scale);
  if (shortEdge >= MIN_TABLET_SHORT_EDGE) {
    const size = { width: toPixels(width), height: toPixels(height) };
    return { id: 'tablet', name: 'This tablet', size };
  }
  const longEdge = Math.max(width, height);
  const size = { width: toPixels(shortEdge), height: toPixels(longEdge) };
  return { id: 'phone', name: 'This phone', size };
}

function fitToFormat(size: Size, format: ExportFormat): Size {
  const longEdge = Math.min(getLongEdge(size), MAX_LONG_EDGE[format]);
  const isUsable = format !== 'mp4' && longEdge === getLongEdge(size);
  return isUsable ? size : scaleToLongEdge(size, longEdge);
}

/** Returns the sizes of a set, with `screen` in place of the common phone or tablet. */
export function listNamedSizes(
  screen: Screen,
  format: ExportFormat,
): NamedSize[] {
  const ownSize = getOwnSize(screen);
  return COMMON_SIZES.map(namedSize =>
    namedSize.id === ownSize.id
      ? { ...ownSize, size: fitToFormat(ownSize.size, format) }
      : namedSize,
  );
}
