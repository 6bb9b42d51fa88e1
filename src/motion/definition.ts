import type { Uniforms } from '@shopify/react-native-skia';
import type { Position } from '../utils/geometry';

// Lengths are in short edges of the canvas. The origin is the motion's focus,
// which lies near the middle of the canvas or at its main ring.

export interface FieldInput {
  seed: number;
  /** Position in the loop, 0–2π. */
  loopAngle: number;
  /** The longest permitted offset. */
  amplitude: number;
}

/** A displacement of the whole plane at one moment of the loop. */
export interface MotionField {
  /** Returns the offset from its resting position of what is shown at `position`. */
  getOffset: (position: Position) => Position;
  /** The values of the uniforms that the definition's `source` declares. */
  uniforms: Uniforms;
}

export interface MotionDefinition {
  label: string;
  description: string;
  /** Rings grow and shrink with the field. Otherwise they only travel and turn. */
  resizesRings: boolean;
  /** The distance from a ring's centre up to the focus, as a fraction of the canvas. Absent means 0. */
  ringPivotOffset?: number;
  /**
   * A worklet. The offset is smooth and periodic in `loopAngle`, zero at 0 and no
   * longer than `amplitude`. Its slope along any direction stays under 0.7, so
   * that the plane never overlaps itself.
   */
  createField: (input: FieldInput) => MotionField;
  /** SkSL that defines `float2 getFieldOffset(float2 position)`, equal to `getOffset`. */
  source: string;
}
