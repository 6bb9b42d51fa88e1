import {
  BlendMode,
  processUniforms,
  Skia,
  type SkPaint,
} from '@shopify/react-native-skia';
import { invertTransform } from '../utils/affineTransform';
import { buildDrawShader, getDrawUniforms, getShaderKey } from './drawShader';
import {
  createSampler,
  createWarpedSampler,
  type DrawOutput,
  type SamplerContext,
} from './inputSampler';
import type { Draw } from './planDraws';
import { getProgram } from './programCache';
import { getShaderLayout } from './shaderLayout';
import { getGridTransform } from './texelGrid';

export interface DrawContext extends SamplerContext {
  /** In the order of the draw's `inputs`. */
  inputs: DrawOutput[];
}

/**
 * Returns a paint for shapes in the texels of the draw's grid. It holds snapshots
 * of the inputs, so it must be disposed of at once: Skia copies a surface that is
 * drawn on while its snapshot lives.
 */
export function createPaint(draw: Draw, context: DrawContext): SkPaint {
  'worklet';
  const { programs, plan, inputs } = context;
  const { halfExtent, isOpaque } = plan;
  const layout = getShaderLayout(draw, isOpaque);
  const program = getProgram(programs, getShaderKey(layout), () =>
    buildDrawShader(layout),
  );
  const uniformValues = processUniforms(
    program,
    getDrawUniforms(draw, layout, halfExtent),
  );
  const transforms = layout.isDirect
    ? [invertTransform(getGridTransform(draw.grid, halfExtent))]
    : [];
  const children = inputs.slice(0, layout.inputs.length).map(input => {
    const readerIndex = input.draw.outputIndex + 1;
    const warp = draw.passes.find(
      ({ index }) => index === readerIndex,
    )?.inputWarp;
    return warp
      ? createWarpedSampler(input, transforms, context, warp)
      : createSampler(input, transforms, context);
  });
  const shader = program.makeShaderWithChildren(uniformValues, children);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(shader);
  [shader, ...children].forEach(object => object.dispose());
  return paint;
}
