import type { Displacement } from '../../composition/animate/displacement';
import type { FoldEdge } from '../../composition/foldEdge';
import type { Position, Rect } from '../../utils/geometry';
import { moveEdgeSamples, type EdgeSample } from '../edgeSamples';
import {
  getFilterRadius,
  getShadingReach,
  getSmoothHalfWidth,
  getTexelSize,
  type FieldGrid,
} from './edgeReach';
import { sampleEdge } from './edgeSpan';
import { getHalfWidth, type FoldProfile } from './foldProfile';

const SEGMENT_LENGTH_TEXELS = 7;
/** More folds than this get longer segments and so wider strips, which bounds the time to plan them. */
const MAX_FINE_FOLD_COUNT = 3;
/** In plane units. Motion bends an edge about evenly over this length, as `chordError` assumes. */
const MAX_SEGMENT_LENGTH = 0.09;

/** Two vertices of the triangle strip that covers an edge's reach, in plane units. */
export interface StripSection {
  positive: Position;
  negative: Position;
  rest: EdgeSample;
  /** The greatest distance from the resting edge that the strip shows here. It is 0 where the edge is smooth. */
  restReach: number;
}

export function listRestSamples(
  edge: FoldEdge,
  grid: FieldGrid,
  foldCount: number,
): EdgeSample[] {
  'worklet';
  const lengthTexels =
    SEGMENT_LENGTH_TEXELS * Math.max(1, foldCount / MAX_FINE_FOLD_COUNT);
  const step = Math.min(lengthTexels * getTexelSize(grid), MAX_SEGMENT_LENGTH);
  return sampleEdge(edge, grid.corners, grid.restCorners, step);
}

export function listStripSections(
  restSamples: EdgeSample[],
  profile: FoldProfile,
  grid: FieldGrid,
  displacement?: Displacement,
): StripSection[] {
  'worklet';
  const { fold } = profile;
  const fullFrameTexelSize = grid.densityScale * getTexelSize(grid);
  const samples = displacement
    ? moveEdgeSamples(restSamples, displacement)
    : restSamples;
  const positiveReach = getShadingReach(
    profile,
    !fold.flipped,
    fullFrameTexelSize,
  );
  const negativeReach = getShadingReach(
    profile,
    fold.flipped,
    fullFrameTexelSize,
  );
  return samples.map((sample, index) => {
    const { x, y, normal, offset, chordError, widthScale = 1 } = sample;
    const rest = restSamples[index] as EdgeSample;
    const movedRadius = getFilterRadius(grid, normal) / widthScale;
    // Playback filters the small pass twice at half of the radius: at rest, and moved.
    const filterRadius = displacement
      ? Math.max(
          movedRadius,
          (movedRadius + getFilterRadius(grid, rest.normal)) / 2,
        )
      : movedRadius;
    const halfWidth = getHalfWidth(profile, rest);
    if (halfWidth > getSmoothHalfWidth(grid.densityScale * filterRadius)) {
      return { positive: sample, negative: sample, rest, restReach: 0 };
    }
    const reach = halfWidth + filterRadius;
    const positive = widthScale * Math.max(reach, positiveReach) + chordError;
    const negative = widthScale * Math.max(reach, negativeReach) + chordError;
    // Where a curve turns level between two samples, the whole offset is distance.
    const offsetLength = Math.hypot(rest.offset.x, rest.offset.y);
    return {
      positive: { x: x + offset.x * positive, y: y + offset.y * positive },
      negative: { x: x - offset.x * negative, y: y - offset.y * negative },
      rest,
      restReach:
        (offsetLength * (Math.max(positive, negative) + chordError)) /
        widthScale,
    };
  });
}

/** Returns whether the segment between two sections has an area, and its bounding box meets `bounds`. */
export function isSegmentDrawn(
  first: StripSection,
  second: StripSection,
  { x, y, width, height }: Rect,
): boolean {
  'worklet';
  const { positive: a, negative: b } = first;
  const { positive: c, negative: d } = second;
  return (
    first.restReach + second.restReach > 0 &&
    Math.max(a.x, b.x, c.x, d.x) > x &&
    Math.max(a.y, b.y, c.y, d.y) > y &&
    Math.min(a.x, b.x, c.x, d.x) < x + width &&
    Math.min(a.y, b.y, c.y, d.y) < y + height
  );
}

/** Continues the last of `runs` with the segment between two sections, or starts another run with it. */
export function appendSegment(
  runs: StripSection[][],
  first: StripSection,
  second: StripSection,
): void {
  'worklet';
  const lastRun = runs[runs.length - 1];
  if (lastRun?.[lastRun.length - 1] === first) {
    lastRun.push(second);
  } else {
    runs.push([first, second]);
  }
}
