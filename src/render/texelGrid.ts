import type { ShaderPass } from '../shader/shaderPass';
import type { AffineTransform } from '../utils/affineTransform';
import type { Position } from '../utils/geometry';
import type { FrameRequest } from './types';

export const X_AXIS: Position = { x: 1, y: 0 };

/** Writing a texel and reading it back costs about as much as computing it. */
const MAX_STORED_TEXEL_RATIO = 0.5;

/** Texel (0, 0) starts at the artwork's top left corner, whatever region is drawn. */
export interface TexelGrid {
  /** The unit vector along a row, for a pass that has its own. */
  axis?: Position;
  /** Texels per artwork unit, along and across the rows. */
  density: Position;
}

export function getAxisDensity({
  density,
  maxAxisDensity,
}: ShaderPass): Position {
  'worklet';
  return {
    x: Math.min(density, maxAxisDensity?.x ?? density),
    y: Math.min(density, maxAxisDensity?.y ?? density),
  };
}

/** Returns the factor by which a draft lowers a density that does not depend on the frame's size. */
export function getDensityScale({ draftScale = 1 }: FrameRequest): number {
  'worklet';
  return Math.sqrt(draftScale);
}

/** Returns whether a pass is cheaper on its own surface of `density` than inlined at `readerDensity`. */
export function isWorthStoring(
  density: Position,
  readerDensity: Position,
): boolean {
  'worklet';
  return (
    density.x * density.y <
    MAX_STORED_TEXEL_RATIO * readerDensity.x * readerDensity.y
  );
}

/** Returns the map from the texels of `grid` to artwork units. */
export function getGridTransform(
  grid: TexelGrid,
  halfExtent: Position,
): AffineTransform {
  'worklet';
  const { density } = grid;
  const axis = grid.axis ?? X_AXIS;
  return {
    xAxis: { x: axis.x / density.x, y: axis.y / density.x },
    yAxis: { x: -axis.y / density.y, y: axis.x / density.y },
    origin: { x: -halfExtent.x, y: -halfExtent.y },
  };
}
