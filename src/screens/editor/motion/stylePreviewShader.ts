import type { Uniforms } from '@shopify/react-native-skia';
import { createDisplacement } from '../../../composition/animate/displacement';
import { getPlaneTransform } from '../../../composition/planeUnits';
import { INTENSITY_RANGE } from '../../../document/limits';
import type { Design } from '../../../document/types';
import type { MotionStyle } from '../../../motion/registry';
import { createDisplacementProgram } from '../../../render/displacementShader';
import type { PassProgram } from '../../../shader/shaderPass';
import { invertTransform } from '../../../utils/affineTransform';
import type { Rect } from '../../../utils/geometry';
import { addVector } from '../../../utils/vector';

// A preview moves one still of the design, so it solves no mesh and draws no effect.

const MAIN_SOURCE = `
uniform shader still;

half4 main(float2 position) {
  float2 rest = position;
  float2x2 edges = float2x2(1);
  moveToRest(rest, edges);
  return still.eval(rest);
}
`;

/** `loopPhase` must not be a whole number. A small picture needs the full intensity to show its style. */
function createPreviewProgram(
  design: Design,
  style: MotionStyle,
  rect: Rect,
  loopPhase: number,
): PassProgram {
  'worklet';
  const motion = {
    ...design.motion,
    enabled: true,
    intensity: INTENSITY_RANGE.max,
    durationSec: 1,
    style,
  };
  const displacement = createDisplacement(
    { ...design, motion },
    rect,
    loopPhase,
  );
  if (!displacement) {
    throw new Error(`loopPhase must not be an integer, got ${loopPhase}`);
  }
  const planeToRect = getPlaneTransform(design, rect);
  const viewToPlane = invertTransform({
    ...planeToRect,
    origin: addVector(planeToRect.origin, rect),
  });
  return createDisplacementProgram(displacement, viewToPlane, false);
}

/** The source depends on the design's pins and rings, and not on the time. */
export function buildPreviewShader(
  design: Design,
  style: MotionStyle,
  rect: Rect,
): string {
  return createPreviewProgram(design, style, rect, 0.5).source + MAIN_SOURCE;
}

/** `rect` is where the still lies on the view. */
export function getPreviewUniforms(
  design: Design,
  style: MotionStyle,
  rect: Rect,
  loopPhase: number,
): Uniforms {
  'worklet';
  return createPreviewProgram(design, style, rect, loopPhase).uniforms;
}
