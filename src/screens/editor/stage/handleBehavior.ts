import type { Project } from '../../../document/types';
import type { Position } from '../../../utils/geometry';
import type { StageMapping } from './stageMapping';

/** Something on the stage that can be grabbed. Its position is in the points' coordinates. */
export interface HandleTarget extends Position {
  id: string;
}

/** How a tool's handles respond to a pointer, a keyboard and a screen reader. */
export interface HandleBehavior<Target extends HandleTarget> {
  /** Names the undo step of a move. */
  label: string;
  /** A worklet. `pointer` is in stage points. */
  findTarget: (
    project: Project,
    pointer: Position,
    mapping: StageMapping,
  ) => Target | null;
  /** A worklet. `position` is in the points' coordinates. */
  moveTarget: (project: Project, target: Target, position: Position) => Project;
  /** Called after a tap or a drag; with null for a tap on nothing. */
  onSelect?: (target: Target | null) => void;
  /** Called in place of `onSelect`, on a target or on the empty canvas. */
  onDoubleTap?: (target: Target | null, position: Position) => void;
}
