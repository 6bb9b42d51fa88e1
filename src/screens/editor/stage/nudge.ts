import {
  mapToCanvas,
  mapToComposition,
  type Framing,
} from '../../../composition/framing';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import type { Position } from '../../../utils/geometry';

/** Fractions of the canvas. */
const KEY_STEP = 0.01;
const SHIFT_KEY_STEP = 0.1;
const ACTION_STEP = 0.04;

const DIRECTIONS = [
  { name: 'ArrowLeft', label: 'Move left', x: -1, y: 0 },
  { name: 'ArrowRight', label: 'Move right', x: 1, y: 0 },
  { name: 'ArrowUp', label: 'Move up', x: 0, y: -1 },
  { name: 'ArrowDown', label: 'Move down', x: 0, y: 1 },
];

/** The screen-reader actions that move a handle. */
export const NUDGE_ACTIONS = DIRECTIONS.map(({ name, label }) => ({
  name,
  label,
}));

function getOffset(directionName: string, step: number): Position | null {
  const direction = DIRECTIONS.find(({ name }) => name === directionName);
  return direction ? { x: direction.x * step, y: direction.y * step } : null;
}

/** Returns null unless `key` is an arrow key. */
export function getArrowKeyOffset(key: string, hasShiftKey: boolean) {
  return getOffset(key, hasShiftKey ? SHIFT_KEY_STEP : KEY_STEP);
}

/** Returns null unless `actionName` is one of `NUDGE_ACTIONS`. */
export function getActionOffset(actionName: string) {
  return getOffset(actionName, ACTION_STEP);
}

/** Moves `position` by `offset`, in fractions of the canvas, so left is left under any frame. */
export function nudgePosition(
  framing: Framing,
  position: Position,
  offset: Position,
): Position {
  const size = { width: ASPECT_RATIO_VALUES[framing.aspectRatio], height: 1 };
  const { x, y } = mapToCanvas(framing, size, position);
  return mapToComposition(framing, size, {
    x: x + offset.x * size.width,
    y: y + offset.y * size.height,
  });
}
