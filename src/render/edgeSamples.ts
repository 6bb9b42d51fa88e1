import type { Displacement } from '../composition/animate/displacement';
import { getPathTransforms } from '../composition/animate/movedPosition';
import { applyTransform, type AffineTransform } from '../utils/affineTransform';
import { getDistance, type Position } from '../utils/geometry';
import { clamp } from '../utils/math';

const MAX_OFFSET_SLOPE = 2;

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

/** The offset of a steep curve runs far along the edge, where the sample's transform does not hold. */
function shortenOffset({ normal, offset }: EdgeSample): Position {
  'worklet';
  const alongEdge = offset.y * normal.x - offset.x * normal.y;
  const excess =
    alongEdge - clamp(alongEdge, -MAX_OFFSET_SLOPE, MAX_OFFSET_SLOPE);
  return { x: offset.x + excess * normal.y, y: offset.y - excess * normal.x };
}

function moveSample(
  sample: EdgeSample,
  transform: AffineTransform,
  neighborTransform: AffineTransform,
): EdgeSample {
  'worklet';
  const { xAxis, yAxis } = transform;
  const { normal } = sample;
  const offset = shortenOffset(sample);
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
    chordError:
      sample.chordError * widthScale +
      bendError * Math.hypot(offset.x, offset.y),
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
