import type { Design, Motion } from '../../document/types';
import type { MotionField } from '../../motion/definition';
import { MOTION_DEFINITIONS, type MotionStyle } from '../../motion/registry';
import { getSeededCenter } from '../../motion/seededValues';
import {
  applyTransform,
  invertTransform,
  type AffineTransform,
} from '../../utils/affineTransform';
import type { Position, Size } from '../../utils/geometry';
import { lerpPosition } from '../../utils/vector';
import type { RingEdge } from '../foldEdge';
import { getPlaneTransform } from '../planeUnits';
import { getAmplitude } from './loop';

/** The pull of the seeded centre on the focus. A ring in the middle of the canvas has 1. */
const SEEDED_CENTER_WEIGHT = 0.03;

/** A style's field, placed on the part of the plane that the canvas shows. Lengths are in plane units. */
export interface PlacedField extends MotionField {
  style: MotionStyle;
  focus: Position;
  /** The length of the field's unit, which is the canvas's short edge. */
  unit: number;
  /** The longest offset. */
  amplitude: number;
}

/** Returns the map from plane units to fractions of the canvas. */
function getFractionTransform(design: Design, size: Size): AffineTransform {
  'worklet';
  const { xAxis, yAxis, origin } = getPlaneTransform(design, size);
  const toFraction = ({ x, y }: Position) => ({
    x: x / size.width,
    y: y / size.height,
  });
  return {
    xAxis: toFraction(xAxis),
    yAxis: toFraction(yAxis),
    origin: toFraction(origin),
  };
}

/** Returns the largest singular value: the most that `transform` lengthens a vector. */
function getMaxScale({ xAxis, yAxis }: AffineTransform): number {
  'worklet';
  const conformalPart = Math.hypot(xAxis.x + yAxis.y, xAxis.y - yAxis.x);
  const mirroredPart = Math.hypot(xAxis.x - yAxis.y, xAxis.y + yAxis.x);
  return (conformalPart + mirroredPart) / 2;
}

/** Returns a mean of the seeded centre and the pivots of the `ringCenters` on the canvas, all in fractions of it. */
function getFocus({ style, seed }: Motion, ringCenters: Position[]): Position {
  'worklet';
  const { ringPivotOffset = 0 } = MOTION_DEFINITIONS[style];
  let focus = getSeededCenter(seed);
  let weightSum = SEEDED_CENTER_WEIGHT;
  for (const center of ringCenters) {
    const weight =
      Math.max(4 * center.x * (1 - center.x), 0) *
      Math.max(4 * center.y * (1 - center.y), 0);
    weightSum += weight;
    const pivot = { x: center.x, y: center.y - ringPivotOffset };
    focus = lerpPosition(focus, pivot, weight / weightSum);
  }
  return focus;
}

export function placeField(
  design: Design,
  canvasSize: Size,
  loopAngle: number,
  rings: RingEdge[],
): PlacedField {
  'worklet';
  const { style, seed } = design.motion;
  const amplitude = getAmplitude(design.motion);
  const toFraction = getFractionTransform(design, canvasSize);
  const unit = 1 / getMaxScale(toFraction);
  const focus = getFocus(
    design.motion,
    rings.map(({ center }) => applyTransform(toFraction, center)),
  );
  return {
    ...MOTION_DEFINITIONS[style].createField({ seed, loopAngle, amplitude }),
    style,
    focus: applyTransform(invertTransform(toFraction), focus),
    unit,
    amplitude: amplitude * unit,
  };
}

/** Returns the offset of what is shown at `position`, where no pin or ring constrains it. */
export function getFreeOffset(
  field: PlacedField,
  position: Position,
): Position {
  'worklet';
  const { focus, unit } = field;
  const { x, y } = field.getOffset({
    x: (position.x - focus.x) / unit,
    y: (position.y - focus.y) / unit,
  });
  return { x: x * unit, y: y * unit };
}
