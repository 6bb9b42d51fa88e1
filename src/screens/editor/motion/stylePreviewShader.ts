import type { Uniforms } from '@shopify/react-native-skia';
import {
  createDisplacement,
  type Displacement,
} from '../../../composition/animate/displacement';
import { getPlaneTransform } from '../../../composition/planeUnits';
import { INTENSITY_RANGE } from '../../../document/limits';
import type { Design } from '../../../document/types';
import type { MotionStyle } from '../../../motion/registry';
import {
  buildDisplacementShader,
  getDisplacementUniforms,
} from '../../../render/displacementShader';
import { invertTransform } from '../../../utils/affineTransform';
import type { Rect } from '../../../utils/geometry';
import { addVector } from '../../../utils/vector';

// A preview moves one still of the design, so it solves no mesh and draws no effect.

const MAIN_SOURCE = `
uniform shader still;
uniform float2x2 viewToPlane;
uniform float2 planeOrigin;

half4 main(float2 position) {
  float2 rest = getRestPosition(viewToPlane * position + planeOrigin);
  return still.eval(inverse(viewToPlane) * (rest - planeOrigin));
}
`;

/** `loopPhase` must not be a whole number. A small picture needs the full intensity to show its style. */
function createPreviewDisplacement(
  design: Design,
  style: MotionStyle,
  rect: Rect,
  loopPhase: number,
): Displacement {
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
  return displacement;
}

/** The source depends on the design's pins and rings, and not on the time. */
export function buildPreviewShader(
  design: Design,
  style: MotionStyle,
  rect: Rect,
): string {
  const displacement = createPreviewDisplacement(design, style, rect, 0.5);
  return buildDisplacementShader(displacement, false) + MAIN_SOURCE;
}

/** `rect` is where the still lies on the view. */
export function getPreviewUniforms(
  design: Design,
  style: MotionStyle,
  rect: Rect,
  loopPhase: number,
): Uniforms {
  'worklet';
  const planeToRect = getPlaneTransform(design, rect);
  const { xAxis, yAxis, origin } = invertTransform({
    ...planeToRect,
    origin: addVector(planeToRect.origin, rect),
  });
  return {
    ...getDisplacementUniforms(
      createPreviewDisplacement(design, style, rect, loopPhase),
    ),
    viewToPlane: [xAxis.x, xAxis.y, yAxis.x, yAxis.y],
    planeOrigin: origin,
  };
}
