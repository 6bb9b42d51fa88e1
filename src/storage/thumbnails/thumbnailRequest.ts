import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import type { Design } from '../../document/types';
import type { FrameRequest } from '../../render/types';

/** Requests the opaque first frame of `design`. `shortEdge` is in pixels. */
export function createThumbnailRequest(
  design: Design,
  shortEdge: number,
): FrameRequest {
  const aspect = ASPECT_RATIO_VALUES[design.aspectRatio];
  return {
    design,
    timeSec: 0,
    size: {
      width: Math.round(shortEdge * Math.max(1, aspect)),
      height: Math.round(shortEdge / Math.min(1, aspect)),
    },
    colorSpace: 'srgb',
    flattenAlpha: true,
  };
}
