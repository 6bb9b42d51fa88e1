import { MAX_AMPLITUDE } from '../../composition/animate/loop';
import type { DetailPlan, DetailTarget } from '../../shader/shaderPass';
import { applyTransform, invertTransform } from '../../utils/affineTransform';
import type { Position, Rect } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { OVERSCAN } from '../passShader';
import {
  canHoldSegment,
  createAtlasLayout,
  getAtlasRect,
  getBandRect,
  MIN_PIXELS_PER_TEXEL,
  type AtlasLayout,
} from './edgeAtlas';
import { createAtlasReader, createAtlasWriter } from './edgeAtlasShaders';
import { findCrossedSegments } from './edgeCrossings';
import { getTexelSize, type FieldGrid } from './edgeReach';
import { appendSegment, listStripRuns, type StripSection } from './edgeStrips';
import type { FoldProfile } from './foldProfile';
import { placeMeshProgram, type MeshPlacement } from './meshPlacement';
import type { SolvedMesh } from './solveMesh';

interface EdgeOptions {
  /** That of the small pass. */
  density: Position;
  /** The atlas antialiases an edge as it lies at rest, so motion widens or narrows it. */
  canUseAtlas: boolean;
  /** Later frames have the same mesh, so the atlas is written whole, once. */
  isStatic: boolean;
}

function getBoundingBox(positions: Position[]): Rect {
  'worklet';
  const xs = positions.map(({ x }) => x);
  const ys = positions.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** `density` gives the proportions of the small pass's texels. */
function createFieldGrid(
  { artworkToPlane, halfExtent }: MeshPlacement,
  density: Position,
  target: DetailTarget,
): FieldGrid {
  'worklet';
  const { xAxis, yAxis } = artworkToPlane;
  const toPlane = (position: Position) =>
    applyTransform(artworkToPlane, position);
  const scale = target.texelSize * Math.min(density.x, density.y);
  const texelWidth = scale / density.x;
  const texelHeight = scale / density.y;
  // Motion brings in parts of a fold that rest outside the artwork.
  const extentScale = 1 + 2 * MAX_AMPLITUDE;
  return {
    corners: [-1, 1].flatMap(signX =>
      [-1, 1].map(signY =>
        toPlane({
          x: signX * (halfExtent.x * extentScale + OVERSCAN),
          y: signY * (halfExtent.y * extentScale + OVERSCAN),
        }),
      ),
    ),
    drawnBounds: getBoundingBox(target.corners.map(toPlane)),
    texelX: { x: xAxis.x * texelWidth, y: xAxis.y * texelWidth },
    texelY: { x: yAxis.x * texelHeight, y: yAxis.y * texelHeight },
  };
}

/** Separates the segments of one fold's `runs` that the atlas can hold from the others. */
function splitRuns(
  runs: StripSection[][],
  foldIndex: number,
  profiles: FoldProfile[],
  grid: FieldGrid,
  layout: AtlasLayout,
) {
  'worklet';
  const otherProfiles = profiles.filter((_, index) => index !== foldIndex);
  const atlasRuns: StripSection[][] = [];
  const directRuns: StripSection[][] = [];
  for (const sections of runs) {
    const crossedIndexes = findCrossedSegments(sections, otherProfiles, grid);
    sections.slice(1).forEach((second, index) => {
      const first = getItem(sections, index);
      const isInAtlas =
        !crossedIndexes.has(index) &&
        canHoldSegment(layout, foldIndex, first, second);
      appendSegment(isInAtlas ? atlasRuns : directRuns, first, second);
    });
  }
  return { atlasRuns, directRuns };
}

/** Returns the strips that redraw the folds of `mesh` over its small pass. */
export function planEdgeDetail(
  mesh: SolvedMesh,
  placement: MeshPlacement,
  { density, canUseAtlas, isStatic }: EdgeOptions,
  target: DetailTarget,
): DetailPlan {
  'worklet';
  const { foldProfiles } = mesh;
  const { artworkToPlane, displacement } = placement;
  const grid = createFieldGrid(placement, density, target);
  const foldRuns = foldProfiles.map(profile =>
    listStripRuns(profile, grid, displacement),
  );
  const planeToArtwork = invertTransform(artworkToPlane);
  const getVertices = (sections: StripSection[]) =>
    sections.flatMap(({ positive, negative }) => [
      applyTransform(planeToArtwork, positive),
      applyTransform(planeToArtwork, negative),
    ]);

  const linearPart = { ...artworkToPlane, origin: { x: 0, y: 0 } };
  const pixelX = applyTransform(linearPart, target.pixelAxes.xAxis);
  const pixelY = applyTransform(linearPart, target.pixelAxes.yAxis);
  const pixelSize = getTexelSize({ texelX: pixelX, texelY: pixelY });
  if (!canUseAtlas || getTexelSize(grid) < MIN_PIXELS_PER_TEXEL * pixelSize) {
    return { directStrips: foldRuns.flat().map(getVertices) };
  }

  const layout = createAtlasLayout(foldProfiles, grid, pixelSize);
  const splits = foldRuns.map((runs, foldIndex) =>
    splitRuns(runs, foldIndex, foldProfiles, grid, layout),
  );
  const rects = splits.flatMap(({ atlasRuns }, foldIndex) =>
    isStatic
      ? [getBandRect(layout, foldIndex)]
      : atlasRuns.map(sections => getAtlasRect(layout, foldIndex, sections)),
  );
  const readers = splits.map(({ atlasRuns }, foldIndex) => {
    const profile = getItem(foldProfiles, foldIndex);
    const reader = createAtlasReader(profile, foldIndex, layout);
    return {
      program: placeMeshProgram(reader, placement, false),
      strips: atlasRuns.map(getVertices),
    };
  });
  const writer = createAtlasWriter(mesh, layout, [pixelX, pixelY]);
  return {
    atlas: rects.length > 0 ? { writer, rects, readers } : undefined,
    directStrips: splits.flatMap(({ directRuns }) =>
      directRuns.map(getVertices),
    ),
  };
}
