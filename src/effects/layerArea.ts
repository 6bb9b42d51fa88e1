import type { Position } from '../utils/geometry';
import type { NumberRange } from '../utils/math';

export const AREA_SHAPES = ['half', 'band', 'circle'] as const;
export const AREA_SIZE_RANGE: NumberRange = { min: 0.01, max: 8 };

/** The part of the picture that a layer changes. */
export interface LayerArea {
  shape: (typeof AREA_SHAPES)[number];
  /** In the points' coordinates, so the area follows the composition's frame. */
  center: Position;
  /** Clockwise, in degrees. */
  angle: number;
  /** A circle's radius or half of a band's width, as a fraction of the composition's short edge. */
  size: number;
  /** 0 gives a hard edge and 1 the widest transition. */
  feather: number;
  inverted: boolean;
}
