import type { Displacement } from '../../composition/animate/displacement';
import {
  applyTransform,
  type AffineTransform,
} from '../../utils/affineTransform';
import type { Position } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { callMemoized, mapMemoized } from '../../utils/memoCache';
import { canHoldSegment, type AtlasColumns } from './edgeAtlas';
import { findCrossedSegments, getSegmentDistances } from './edgeCrossings';
import { getTexelSize, type FieldGrid } from './edgeReach';
import {
  appendSegment,
  isSegmentDrawn,
  listRestSamples,
  listStripSections,
  type StripSection,
} from './edgeStrips';
import type { SolvedMesh } from './solveMesh';

interface StripContext {
  grid: FieldGrid;
  /** Those of the fold's band in the atlas. Absent when every strip is drawn directly. */
  columns?: AtlasColumns;
  planeToArtwork: AffineTransform;
  displacement?: Displacement;
}

/** A run is an unbroken series of sections, and its strip has their vertices in artwork units. */
interface FoldStrips {
  atlasRuns: StripSection[][];
  atlasStrips: Position[][];
  directStrips: Position[][];
}

function getVertices(
  sections: StripSection[],
  planeToArtwork: AffineTransform,
): Position[] {
  'worklet';
  const vertices: Position[] = [];
  for (const { positive, negative } of sections) {
    vertices.push(
      applyTransform(planeToArtwork, positive),
      applyTransform(planeToArtwork, negative),
    );
  }
  return vertices;
}

/** Separates the drawn segments of one fold that the atlas can hold from the others. */
function splitSegments(
  sections: StripSection[],
  crossings: boolean[],
  { grid, columns, planeToArtwork }: StripContext,
): FoldStrips {
  'worklet';
  const texelSize = getTexelSize(grid);
  const atlasRuns: StripSection[][] = [];
  const directRuns: StripSection[][] = [];
  sections.slice(1).forEach((second, index) => {
    const first = sections[index] as StripSection;
    if (isSegmentDrawn(first, second, grid.drawnBounds)) {
      const isInAtlas =
        columns &&
        !crossings[index] &&
        canHoldSegment(columns, texelSize, first, second);
      appendSegment(isInAtlas ? atlasRuns : directRuns, first, second);
    }
  });
  return {
    atlasRuns,
    atlasStrips: atlasRuns.map(run => getVertices(run, planeToArtwork)),
    directStrips: directRuns.map(run => getVertices(run, planeToArtwork)),
  };
}

/** Returns the strips along one fold. Each step whose inputs equal those of the last frame is skipped. */
export function planFoldStrips(
  { foldProfiles, cache }: SolvedMesh,
  foldIndex: number,
  context: StripContext,
): FoldStrips {
  'worklet';
  const { grid, columns, displacement } = context;
  const profile = getItem(foldProfiles, foldIndex);
  const samples = callMemoized(
    cache,
    `samples${foldIndex}`,
    listRestSamples,
    profile.edge,
    grid,
    foldProfiles.length,
  );
  const sections = callMemoized(
    cache,
    `sections${foldIndex}`,
    listStripSections,
    samples,
    profile,
    grid,
    displacement,
  );
  // Only the atlas needs to know where folds cross.
  const otherProfiles = foldProfiles.filter(
    (_, index) => columns && index !== foldIndex,
  );
  const distances = mapMemoized(
    cache,
    `distances${foldIndex}`,
    getSegmentDistances,
    otherProfiles.map(({ edge }) => edge),
    samples,
  );
  const crossings = callMemoized(
    cache,
    `crossings${foldIndex}`,
    findCrossedSegments,
    sections,
    otherProfiles,
    distances,
    grid,
  );
  return callMemoized(
    cache,
    `strips${foldIndex}`,
    splitSegments,
    sections,
    crossings,
    context,
  );
}
