import type { IconName } from '../theme/iconName';
import type { Position } from '../utils/geometry';

/** Everything that a point's offset depends on. Ids are excluded, since copies get new ones. */
export interface OffsetInput {
  /** The resting position, in fractions of the canvas. */
  position: Position;
  pointIndex: number;
  seed: number;
  /** Position in the loop, 0–2π. */
  loopAngle: number;
  /** The largest offset, as a fraction of the canvas. */
  amplitude: number;
  /** Canvas width divided by height. */
  aspect: number;
}

export interface MotionDefinition {
  label: string;
  icon: IconName;
  description: string;
  /**
   * A worklet that returns the offset in fractions of the canvas. It is smooth
   * and periodic in `loopAngle`, zero at `loopAngle` 0, continuous in
   * `position`, and no longer than `amplitude`.
   */
  getOffset: (input: OffsetInput) => Position;
}
