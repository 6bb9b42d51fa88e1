import type { Rect, Size } from '../utils/geometry';
import { clamp } from '../utils/math';

interface VisibleRegion {
  /** Pixel size of the whole artwork. */
  size: Size;
  /** The pixels of the artwork that fall inside the view. */
  region: Rect;
  /** Where `region` lies in the view, in points. */
  destination: Rect;
}

/** Returns null when `artworkRect` lies wholly outside the view. */
export function getVisibleRegion(
  artworkRect: Rect,
  viewSize: Size,
  pixelsPerPoint: number,
): VisibleRegion | null {
  'worklet';
  const width = Math.max(1, Math.round(artworkRect.width * pixelsPerPoint));
  const height = Math.max(1, Math.round(artworkRect.height * pixelsPerPoint));
  const scaleX = width / artworkRect.width;
  const scaleY = height / artworkRect.height;
  const left = clamp(Math.floor(-artworkRect.x * scaleX), 0, width);
  const top = clamp(Math.floor(-artworkRect.y * scaleY), 0, height);
  const right = clamp(
    Math.ceil((viewSize.width - artworkRect.x) * scaleX),
    0,
    width,
  );
  const bottom = clamp(
    Math.ceil((viewSize.height - artworkRect.y) * scaleY),
    0,
    height,
  );
  if (!(right > left && bottom > top)) {
    return null;
  }

  const region = { x: left, y: top, width: right - left, height: bottom - top };
  return {
    size: { width, height },
    region,
    destination: {
      x: artworkRect.x + left / scaleX,
      y: artworkRect.y + top / scaleY,
      width: region.width / scaleX,
      height: region.height / scaleY,
    },
  };
}
