import { MAX_AMPLITUDE } from '../../composition/animate/loop';
import type { DetailPlan, DetailTarget } from '../../shader/shaderPass';
import { applyTransform, invertTransform } from '../../utils/affineTransform';
import {
  expandRect,
  getBoundingBox,
  getCorners,
  type Position,
} from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { callMemoized } from '../../utils/memoCache';
import { OVERSCAN } from '../passShader';
import { createAtlasLayout, getBandRect, getReadRect } from './edgeAtlas';
import { createAtlasReader, createAtlasWriter } from './edgeAtlasShaders';
import type { FieldGrid } from './edgeReach';
import { planFoldStrips } from './foldStrips';
import { placeMeshProgram, type MeshPlacement } from './meshPlacement';
import type { SolvedMesh } from './solveMesh';

interface EdgeOptions extends Pick<FieldGrid, 'densityScale'> {
  /** That of the small pass. */
  density: Position;
  /** Each moved sample is refined from the one before, so its tiles all sample whole edges. */
  isMovingStill: boolean;
  /** Later frames have the same mesh, so the atlas is written whole, once. */
  isStatic: boolean;
}

/** `density` gives the proportions of the small pass's texels. */
function createFieldGrid(
  { artworkToPlane, halfExtent, displacement }: MeshPlacement,
  { density, densityScale, isMovingStill }: EdgeOptions,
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
  const corners = [-1, 1].flatMap(signX =>
    [-1, 1].map(signY =>
      toPlane({
        x: signX * (halfExtent.x * extentScale + OVERSCAN),
        y: signY * (halfExtent.y * extentScale + OVERSCAN),
      }),
    ),
  );
  const drawnBounds = getBoundingBox(target.corners.map(toPlane));
  return {
    corners,
    restCorners: isMovingStill
      ? corners
      : getCorners(expandRect(drawnBounds, displacement?.field.amplitude ?? 0)),
    drawnBounds,
    densityScale,
    texelX: { x: xAxis.x * texelWidth, y: xAxis.y * texelWidth },
    texelY: { x: yAxis.x * texelHeight, y: yAxis.y * texelHeight },
  };
}

/** Returns the strips that redraw the folds of `mesh` over its small pass. */
export function planEdgeDetail(
  mesh: SolvedMesh,
  placement: MeshPlacement,
  options: EdgeOptions,
  target: DetailTarget,
): DetailPlan {
  'worklet';
  const { foldProfiles, cache } = mesh;
  const { artworkToPlane, displacement } = placement;
  // An unchanged grid keeps its reference, by which each fold's steps then compare it.
  const grid = callMemoized(
    cache,
    'fieldGrid',
    newGrid => newGrid,
    createFieldGrid(placement, options, target),
  );
  const linearPart = { ...artworkToPlane, origin: { x: 0, y: 0 } };
  const pixelX = applyTransform(linearPart, target.pixelAxes.xAxis);
  const pixelY = applyTransform(linearPart, target.pixelAxes.yAxis);
  const layout = target.hasAtlas
    ? createAtlasLayout(foldProfiles, grid, pixelX, pixelY)
    : undefined;
  const planeToArtwork = invertTransform(artworkToPlane);
  const foldStrips = foldProfiles.map((_, foldIndex) =>
    planFoldStrips(mesh, foldIndex, {
      grid,
      columns: layout?.columns[foldIndex],
      planeToArtwork,
      displacement,
    }),
  );
  const directStrips = foldStrips.flatMap(strips => strips.directStrips);
  if (!layout) {
    return { directStrips };
  }

  const readers = foldStrips.flatMap(
    ({ atlasRuns, atlasStrips }, foldIndex) => {
      if (atlasRuns.length === 0) {
        return [];
      }
      const rect = getReadRect(layout, foldIndex, atlasRuns.flat());
      const profile = getItem(foldProfiles, foldIndex);
      const reader = createAtlasReader(profile, foldIndex, layout, rect);
      const program = placeMeshProgram(reader, placement);
      return [{ program, strips: atlasStrips, rect }];
    },
  );
  const rects = options.isStatic
    ? foldProfiles.map((_, foldIndex) => getBandRect(layout, foldIndex))
    : readers.map(({ rect }) => rect);
  const writer = createAtlasWriter(mesh, layout);
  return {
    atlas: readers.length > 0 ? { writer, rects, readers } : undefined,
    directStrips,
  };
}
