import { getEdgeDistance } from '../../composition/foldEdge';
import { getDistance } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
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

/** Returns the least distance that an edge can have from a segment of `length`, given those from its ends. */
function getMinDistance(first: number, second: number, length: number): number {
  'worklet';
  const squared =
    Math.min(first * first, second * second) - (length * length) / 4;
  return first * second > 0 && squared > 0 ? Math.sqrt(squared) : 0;
}

/** Returns the indexes of the segments between `sections` that come within the reach of one of `otherProfiles`. */
export function findCrossedSegments(
  sections: StripSection[],
  otherProfiles: FoldProfile[],
  grid: FieldGrid,
): Set<number> {
  'worklet';
  const texelSize = getTexelSize(grid);
  const smoothHalfWidth = getSmoothHalfWidth(texelSize);
  const segments = sections.slice(1).map((second, index) => {
    const first = sections[index] as StripSection;
    return {
      start: first.rest,
      end: second.rest,
      length: getDistance(first.rest, second.rest),
      reach:
        Math.max(first.restReach, second.restReach) +
        ATLAS_FILTER_RADIUS_TEXELS * texelSize,
    };
  });
  const crossedIndexes = new Set<number>();
  for (const profile of otherProfiles) {
    const shadingReach = Math.max(
      getShadingReach(profile, true, texelSize),
      getShadingReach(profile, false, texelSize),
    );
    let distance = getEdgeDistance(profile.edge, getItem(sections, 0).rest);
    segments.forEach(({ start, end, length, reach }, index) => {
      const startDistance = distance;
      distance = getEdgeDistance(profile.edge, end);
      const clearance = getMinDistance(startDistance, distance, length) - reach;
      if (clearance > smoothHalfWidth) {
        return;
      }
      const startWidth = getHalfWidth(profile, start);
      const endWidth = getHalfWidth(profile, end);
      if (
        Math.min(startWidth, endWidth) <= smoothHalfWidth &&
        clearance < Math.max(startWidth, endWidth, shadingReach)
      ) {
        crossedIndexes.add(index);
      }
    });
  }
  return crossedIndexes;
}
