import {
  BlendMode,
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import { acquireSurface, type PooledSurface } from '../../render/surfacePool';
import type { FrameRequest, PixelBuffer } from '../../render/types';
import { compileShader } from '../../shader/compileShader';
import { createRasterImage } from '../imageCodec';
import { paintPixels, paintTarget, readTarget } from '../offscreen';
import type { RenderContext } from '../renderContext';
import { findDarkRamps, getProbeSize } from './darkRamps';
import { DEBAND_SHADER, type DebandNoise } from './debandNoise';

/** A mask's cells are a sixteenth of the frame, so it also serves the frames near its own. */
const MASKS_PER_LOOP = 30;

interface NoiseInputs {
  source: PooledSurface;
  mask: PixelBuffer;
  noise: DebandNoise;
}

function moveImageToShader(image: SkImage, filterMode: FilterMode): SkShader {
  'worklet';
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    filterMode,
    MipmapMode.None,
  );
  image.dispose();
  return shader;
}

function drawWithNoise(
  target: PooledSurface,
  program: SkRuntimeEffect,
  { size, region }: FrameRequest,
  { source, mask, noise }: NoiseInputs,
): void {
  'worklet';
  const { x, y, width, height } = region ?? { x: 0, y: 0, ...size };
  const uniformValues = processUniforms(program, {
    ...noise,
    origin: [x, y],
    maskScale: [mask.width / size.width, mask.height / size.height],
  });
  const children = [
    moveImageToShader(source.surface.makeImageSnapshot(), FilterMode.Nearest),
    moveImageToShader(createRasterImage(mask, false), FilterMode.Linear),
  ];
  const shader = program.makeShaderWithChildren(uniformValues, children);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(shader);
  target.canvas.drawRect({ x: 0, y: 0, width, height }, paint);
  [paint, shader, ...children].forEach(object => object.dispose());
}

function getDarkRampMask(
  context: RenderContext,
  request: FrameRequest,
): PixelBuffer | null {
  'worklet';
  const { design, size, timeSec } = request;
  const { darkRamps } = context;
  const intervalSec = design.motion.durationSec / MASKS_PER_LOOP;
  if (darkRamps && Math.abs(timeSec - darkRamps.timeSec) < intervalSec) {
    return darkRamps.mask;
  }
  const probe = paintPixels(context.probe, {
    design,
    timeSec,
    size: getProbeSize(size),
    colorSpace: request.colorSpace,
    flattenAlpha: true,
  });
  context.darkRamps = { timeSec, mask: findDarkRamps(probe) };
  return context.darkRamps.mask;
}

/** Paints a frame for a lossy encoder, with `noise` on its dark ramps alone. */
export function paintDebandedPixels(
  context: RenderContext,
  request: FrameRequest,
  noise: DebandNoise,
): PixelBuffer {
  'worklet';
  const mask = getDarkRampMask(context, request);
  if (!mask) {
    return paintPixels(context, request);
  }
  const source = paintTarget(context, request);
  const size = request.region ?? request.size;
  const target = acquireSurface(context.targets, size, [source]);
  context.debandProgram ??= compileShader(DEBAND_SHADER);
  drawWithNoise(target, context.debandProgram, request, {
    source,
    mask,
    noise,
  });
  return readTarget(context, target, request);
}
