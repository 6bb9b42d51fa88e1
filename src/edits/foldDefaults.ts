import { RING_RADIUS_RANGE } from '../document/limits';
import type { CurveFold, FoldSettings, RingFold } from '../document/types';
import type { Position } from '../utils/geometry';
import { clamp } from '../utils/math';
import { clampFoldPosition } from './folds';

/** A crisp edge with a lit rim and a soft shadow. */
const NEW_FOLD_SETTINGS: FoldSettings = {
  sharpness: 1,
  fade: 0.3,
  shadow: 0.6,
  light: 0.5,
  flipped: false,
  pinned: false,
};

export function createCurve(id: string, handles: Position[]): CurveFold {
  return {
    id,
    shape: 'curve',
    handles: handles.map(clampFoldPosition),
    ...NEW_FOLD_SETTINGS,
  };
}

export function createRing(
  id: string,
  center: Position,
  radius: number,
): RingFold {
  return {
    id,
    shape: 'ring',
    center: clampFoldPosition(center),
    radius: clamp(radius, RING_RADIUS_RANGE.min, RING_RADIUS_RANGE.max),
    ...NEW_FOLD_SETTINGS,
  };
}
