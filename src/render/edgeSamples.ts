import type { Displacement } from '../composition/animate/displacement';
import { getPathTransforms } from '../composition/animate/movedPosition';
import { applyTransform, type AffineTransform } from '../utils/affineTransform';
import { getDistance, type Position } from '../utils/geometry';

/** A position on a fold's edge, in plane units. */
export interface EdgeSample extends Position {
  /** Plane units along a curve's axis, or radians round a ring. */
  parameter: number;
  /** A unit vector toward the positive side. */
  normal: Position;
  /** A move by this vector gains at least one unit of distance from the edge. */
  offset: Position;
  /** How far the edge departs from the chords to the neighbouring samples. */
  chordError: number;
  /** How many times wider than at rest the edge and its shading are. Absent means 1. */
  widthScale?: number;
}

function moveSample(
  sample: EdgeSample,
  transform: AffineTransform,
  neighborTransform: AffineTransform,
): EdgeSample {
  'worklet';
  const { xAxis, yAxis } = transform;
  const { normal, offset } = sample;
  const normalX = yAxis.y * normal.x - xAxis.y * normal.y;
  const normalY = xAxis.x * normal.y - yAxis.x * normal.x;
  const lengthScale = Math.hypot(normalX, normalY);
  const widthScale = (xAxis.x * yAxis.y - xAxis.y * yAxis.x) / lengthScale;
  const position = applyTransform(transform, sample);
  // A chord departs from a parabola by a quarter as much as a tangent does over the same step.
  const bendError =
    getDistance(position, applyTransform(neighborTransform, sample)) / 4;
  return {
    x: position.x,
    y: position.y,
    parameter: sample.parameter,
    normal: { x: normalX / lengthScale, y: normalY / lengthScale },
    offset: {
      x: (xAxis.x * offset.x + yAxis.x * offset.y) / widthScale,
      y: (xAxis.y * offset.x + yAxis.y * offset.y) / widthScale,
    },
    chordError: sample.chordError * widthScale + bendError,
    widthScale,
  };
}

/** Returns consecutive `samples` of a resting edge, moved by `displacement`. */
export function moveEdgeSamples(
  samples: EdgeSample[],
  displacement: Displacement,
): EdgeSample[] {
  'worklet';
  const transforms = getPathTransforms(displacement, samples);
  return transforms.map((transform, index) =>
    moveSample(
      samples[index] as EdgeSample,
      transform,
      transforms[index - 1] ?? transforms[index + 1] ?? transform,
    ),
  );
}
