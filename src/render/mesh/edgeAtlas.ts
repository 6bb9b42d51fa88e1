import { getDistance, type Position, type Rect } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { MAX_SURFACE_EDGE } from '../passBounds';
import { getTexelSize, type FieldGrid } from './edgeReach';
import { getEdgeSpan, type EdgeSpan } from './edgeSpan';
import type { StripSection } from './edgeStrips';
import type { FoldProfile } from './foldProfile';

// The mesh is sharp across a fold, but as smooth along it as anywhere else. The
// atlas holds each edge straightened into a band: a column for each texel of the
// small pass, and rows whose spacing grows with their distance from the edge.
// Lengths are in plane units.

/** The rows over which their spacing grows by a factor of e. It keeps the lit rim within two levels. */
export const ROW_GROWTH_COUNT = 4.5;
/** In pixels: six rows to a pixel resolve the antialiasing of the sharpest edge. */
const MIN_ROW_SPACING = 1 / 6;
/** In texels of the small pass. A strip reaches 6 texel diagonals at rest, and further where motion compresses it. */
const MAX_REACH_TEXELS = 16;
/** Columns lie further apart on a steep part of a curve. Twice as far quadruples an error of a quarter of a level. */
const MAX_COLUMN_LENGTH_TEXELS = 2;
/** In radians. It resolves the shading round the smallest ring. */
const MAX_COLUMN_ANGLE = 0.1;

/** With fewer pixels across a texel of the small pass, the atlas has over half as many texels as its strips have pixels. */
export const MIN_PIXELS_PER_TEXEL = 4;

/** The position of `EdgeSample.parameter` on the atlas's x axis is `1 + (parameter - start) * density`. */
export interface AtlasColumns extends EdgeSpan {
  density: number;
  /** The greatest distance from the edge that the band can hold. */
  maxReach: number;
}

export interface AtlasLayout {
  /** One for each fold. */
  columns: AtlasColumns[];
  /** The rows on each side of an edge. */
  sideRowCount: number;
  /** The rows are evenly spaced up to about this distance from an edge. */
  rowScale: number;
  texelSize: number;
  /** The two edges of a resting pixel. */
  pixelAxes: Position[];
}

/** Must match `getRowOffset` in the reader's shader. */
function getRowOffset(distance: number, rowScale: number): number {
  'worklet';
  return ROW_GROWTH_COUNT * Math.asinh(distance / rowScale);
}

function getColumn(
  { start, density }: AtlasColumns,
  { rest }: StripSection,
): number {
  'worklet';
  return 1 + (rest.parameter - start) * density;
}

/** It does not depend on the part being drawn, so tiles join without seams. */
export function createAtlasLayout(
  profiles: FoldProfile[],
  grid: FieldGrid,
  pixelX: Position,
  pixelY: Position,
): AtlasLayout {
  'worklet';
  const texelSize = getTexelSize(grid);
  const pixelSize = getTexelSize({ texelX: pixelX, texelY: pixelY });
  const maxReach = MAX_REACH_TEXELS * texelSize;
  const rowScale = ROW_GROWTH_COUNT * MIN_ROW_SPACING * pixelSize;
  return {
    columns: profiles.map(({ edge }) => {
      const span = getEdgeSpan(edge, grid.corners);
      return edge.shape === 'curve'
        ? { ...span, density: 1 / texelSize, maxReach }
        : {
            ...span,
            density: Math.max(edge.radius / texelSize, 1 / MAX_COLUMN_ANGLE),
            maxReach: Math.min(maxReach, edge.radius),
          };
    }),
    sideRowCount: Math.ceil(getRowOffset(maxReach, rowScale)) + 1,
    rowScale,
    texelSize,
    pixelAxes: [pixelX, pixelY],
  };
}

/** Returns whether a band with `foldColumns` covers and resolves the segment between two sections. */
export function canHoldSegment(
  foldColumns: AtlasColumns,
  texelSize: number,
  first: StripSection,
  second: StripSection,
): boolean {
  'worklet';
  const endColumn = getColumn(foldColumns, second);
  const columnCount = endColumn - getColumn(foldColumns, first);
  return (
    endColumn < MAX_SURFACE_EDGE &&
    Math.max(first.restReach, second.restReach) < foldColumns.maxReach &&
    getDistance(first.rest, second.rest) <
      MAX_COLUMN_LENGTH_TEXELS * texelSize * columnCount
  );
}

/** Returns all texels of the band of one fold. */
export function getBandRect(
  { columns, sideRowCount }: AtlasLayout,
  foldIndex: number,
): Rect {
  'worklet';
  const { length, density } = getItem(columns, foldIndex);
  return {
    x: 0,
    y: 2 * foldIndex * sideRowCount,
    width: Math.min(Math.ceil(length * density) + 2, MAX_SURFACE_EDGE + 1),
    height: 2 * sideRowCount,
  };
}

/** Returns the part of a band that the strips through `sections` read. */
export function getReadRect(
  layout: AtlasLayout,
  foldIndex: number,
  sections: StripSection[],
): Rect {
  'worklet';
  const band = getBandRect(layout, foldIndex);
  const reach = Math.max(...sections.map(({ restReach }) => restReach));
  const rowCount = Math.ceil(getRowOffset(reach, layout.rowScale)) + 1;
  const rows = {
    y: band.y + layout.sideRowCount - rowCount,
    height: 2 * rowCount,
  };
  const foldColumns = getItem(layout.columns, foldIndex);
  // At the seam of a whole ring, a pixel may read either end of the band.
  if (foldColumns.length === 2 * Math.PI) {
    return { ...band, ...rows };
  }
  const columns = sections.map(section => getColumn(foldColumns, section));
  // Motion bends the ends of a strip away from their columns.
  const margin = 1 + reach / layout.texelSize;
  const x = Math.max(Math.floor(Math.min(...columns) - margin), 0);
  const end = Math.min(Math.ceil(Math.max(...columns) + margin), band.width);
  return { ...rows, x, width: end - x };
}
