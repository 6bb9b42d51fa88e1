import { ASPECT_RATIO_VALUES, type AspectRatio } from '../document/aspectRatio';
import type { Design } from '../document/types';
import {
  applyTransform,
  invertTransform,
  type AffineTransform,
} from '../utils/affineTransform';
import { fitAspectInside, type Position, type Size } from '../utils/geometry';
import { convertToRadians } from '../utils/math';

/** The fields of a design that place its composition on a canvas. */
export type Framing = Pick<Design, 'aspectRatio' | 'frame'>;

/** Returns the composition's width over its height. */
export function getCompositionAspect({ aspectRatio, frame }: Framing): number {
  'worklet';
  return frame.aspect ?? ASPECT_RATIO_VALUES[aspectRatio];
}

/** Returns the composition's size on the canvas, before `frame.scale`. */
function getFittedSize(framing: Framing, canvasSize: Size): Size {
  'worklet';
  const aspect = getCompositionAspect(framing);
  switch (framing.frame.fit) {
    case 'stretch':
      return canvasSize;
    case 'contain':
      return fitAspectInside(aspect, canvasSize);
    case 'cover': {
      const width = Math.max(canvasSize.width, canvasSize.height * aspect);
      return { width, height: width / aspect };
    }
  }
}

/**
 * Returns the map from the points' coordinates to those of a canvas, measured
 * from its top left corner in the units of `canvasSize`. The composition is
 * fitted, then mirrored, scaled and rotated about its centre, then offset.
 */
export function getFrameTransform(
  framing: Framing,
  canvasSize: Size,
): AffineTransform {
  'worklet';
  const { offsetX, offsetY, scale, rotation, mirrored } = framing.frame;
  const fittedSize = getFittedSize(framing, canvasSize);
  const width = fittedSize.width * (mirrored ? -scale : scale);
  const height = fittedSize.height * scale;
  const cosine = Math.cos(convertToRadians(rotation));
  const sine = Math.sin(convertToRadians(rotation));
  const xAxis = { x: width * cosine, y: width * sine };
  const yAxis = { x: -height * sine, y: height * cosine };
  return {
    xAxis,
    yAxis,
    origin: {
      x: (0.5 + offsetX) * canvasSize.width - (xAxis.x + yAxis.x) / 2,
      y: (0.5 + offsetY) * canvasSize.height - (xAxis.y + yAxis.y) / 2,
    },
  };
}

/** Maps `position` from the points' coordinates to those of a canvas. */
export function mapToCanvas(
  framing: Framing,
  canvasSize: Size,
  position: Position,
): Position {
  'worklet';
  return applyTransform(getFrameTransform(framing, canvasSize), position);
}

/** The inverse of `mapToCanvas`. The result may lie outside 0–1. */
export function mapToComposition(
  framing: Framing,
  canvasSize: Size,
  canvasPosition: Position,
): Position {
  'worklet';
  const transform = invertTransform(getFrameTransform(framing, canvasSize));
  return applyTransform(transform, canvasPosition);
}

/** Gives `design` a canvas of `aspectRatio`. Its composition keeps its aspect. */
export function changeAspectRatio<Framed extends Framing>(
  design: Framed,
  aspectRatio: AspectRatio,
): Framed {
  'worklet';
  if (aspectRatio === design.aspectRatio) {
    return design;
  }
  const frame = { ...design.frame, aspect: getCompositionAspect(design) };
  return { ...design, aspectRatio, frame };
}

/**
 * Changes the fit from `stretch` to `cover`. The composition takes the canvas's
 * aspect, so no point or handle moves on the canvas.
 */
export function leaveStretch<Framed extends Framing>(design: Framed): Framed {
  'worklet';
  if (design.frame.fit !== 'stretch') {
    return design;
  }
  const aspect = ASPECT_RATIO_VALUES[design.aspectRatio];
  return { ...design, frame: { ...design.frame, fit: 'cover', aspect } };
}
