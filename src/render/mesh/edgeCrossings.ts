import { getEdgeDistance, type FoldEdge } from '../../composition/foldEdge';
import type { EdgeSample } from '../edgeSamples';
import {
  getShadingReach,
  getSmoothHalfWidth,
  getTexelSize,
  type FieldGrid,
} from './edgeReach';
import type { StripSection } from './edgeStrips';
import { getHalfWidth, type FoldProfile } from './foldProfile';

/** How far a bilinear sample of the atlas reads, in texels of the small pass. */
const ATLAS_FILTER_RADIUS_TEXELS = 1.2;

/** Returns the least distance that `edge` can have from each segment between `samples`. */
export function getSegmentDistances(
  edge: FoldEdge,
  samples: EdgeSample[],
): number[] {
  'worklet';
  const distances = samples.map(sample => getEdgeDistance(edge, sample));
  return samples.slice(1).map((end, index) => {
    const start = samples[index] as EdgeSample;
    const first = distances[index] as number;
    const second = distances[index + 1] as number;
    const spanX = end.x - start.x;
    const spanY = end.y - start.y;
    const squared =
      Math.min(first * first, second * second) -
      (spanX * spanX + spanY * spanY) / 4;
    return first * second > 0 && squared > 0 ? Math.sqrt(squared) : 0;
  });
}

/**
 * Returns whether each segment between `sections` comes within the reach of one
 * of `otherProfiles`. `distances` has a row from `getSegmentDistances` for each.
 */
export function findCrossedSegments(
  sections: StripSection[],
  otherProfiles: FoldProfile[],
  distances: number[][],
  grid: FieldGrid,
): boolean[] {
  'worklet';
  const texelSize = getTexelSize(grid);
  const fullFrameTexelSize = grid.densityScale * texelSize;
  const smoothHalfWidth = getSmoothHalfWidth(fullFrameTexelSize);
  return sections.slice(1).map((second, index) => {
    const first = sections[index] as StripSection;
    const reach =
      Math.max(first.restReach, second.restReach) +
      ATLAS_FILTER_RADIUS_TEXELS * texelSize;
    return distances.some((row, profileIndex) => {
      const clearance = (row[index] as number) - reach;
      if (clearance > smoothHalfWidth) {
        return false;
      }
      const profile = otherProfiles[profileIndex] as FoldProfile;
      const startWidth = getHalfWidth(profile, first.rest);
      const endWidth = getHalfWidth(profile, second.rest);
      const otherReach = Math.max(
        startWidth,
        endWidth,
        getShadingReach(profile, true, fullFrameTexelSize),
        getShadingReach(profile, false, fullFrameTexelSize),
      );
      return (
        Math.min(startWidth, endWidth) <= smoothHalfWidth &&
        clearance < otherReach
      );
    });
  });
}
