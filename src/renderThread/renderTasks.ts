import type { SkImage } from '@shopify/react-native-skia';
import type { FrameRequest, PixelBuffer } from '../render/types';
import type { ImageEncoding } from '../services/backgroundRenderer';
import type { Rect } from '../utils/geometry';
import { createRasterImage, encodeAndDisposeImage } from './imageCodec';
import { collectGarbage, detachBuffer } from './memoryRelease';
import {
  isFrameOpaque,
  paintPixels,
  releaseGpuResources,
  type RenderContext,
} from './renderContext';
import { BYTES_PER_PIXEL, copyTile } from './tiles';

/** The fraction of a still's rows that is encoded to estimate the time for all. */
const SAMPLE_ROW_FRACTION = 0.01;

interface EncodeInput {
  request: FrameRequest;
  encoding: ImageEncoding;
}

interface RenderTaskTypes {
  paintPixels: { input: FrameRequest; output: PixelBuffer };
  paintImage: { input: EncodeInput; output: Uint8Array };
  paintStillTile: { input: FrameRequest & { region: Rect }; output: undefined };
  estimateEncodeDurationMs: { input: EncodeInput; output: number };
  encodeStill: { input: EncodeInput; output: Uint8Array };
}

export type TaskName = keyof RenderTaskTypes;
export type TaskInput<Name extends TaskName> = RenderTaskTypes[Name]['input'];
export type TaskOutput<Name extends TaskName> = RenderTaskTypes[Name]['output'];

function getStill(context: RenderContext, request: FrameRequest): PixelBuffer {
  'worklet';
  const { width, height } = request.size;
  context.still ??= {
    width,
    height,
    pixels: new Uint8Array(width * height * BYTES_PER_PIXEL),
  };
  return context.still;
}

function paintImage(
  context: RenderContext,
  { request, encoding }: EncodeInput,
): Uint8Array {
  'worklet';
  const frame = paintPixels(context, request);
  const image = createRasterImage(frame, isFrameOpaque(request));
  return encodeAndDisposeImage(image, encoding);
}

function paintStillTile(
  context: RenderContext,
  request: TaskInput<'paintStillTile'>,
): undefined {
  'worklet';
  const still = getStill(context, request);
  const tile = paintPixels(context, request);
  copyTile(tile, still, request.region);
  detachBuffer(tile.pixels);
}

function estimateEncodeDurationMs(
  context: RenderContext,
  { request, encoding }: EncodeInput,
): number {
  'worklet';
  const { width, height, pixels } = getStill(context, request);
  const rowCount = Math.ceil(height * SAMPLE_ROW_FRACTION);
  const rowByteCount = width * BYTES_PER_PIXEL;
  const offset = Math.floor((height - rowCount) / 2) * rowByteCount;
  const sample = {
    width,
    height: rowCount,
    pixels: pixels.slice(offset, offset + rowCount * rowByteCount),
  };
  const image = createRasterImage(sample, isFrameOpaque(request));
  const startTimeMs = Date.now();
  encodeAndDisposeImage(image, encoding);
  return ((Date.now() - startTimeMs) * height) / rowCount;
}

function moveStillToImage(
  context: RenderContext,
  request: FrameRequest,
): SkImage {
  'worklet';
  const still = getStill(context, request);
  const image = createRasterImage(still, isFrameOpaque(request));
  detachBuffer(still.pixels);
  context.still = null;
  return image;
}

/** Encoding is the peak of memory use, so everything but the image is freed first. */
function encodeStill(
  context: RenderContext,
  { request, encoding }: EncodeInput,
): Uint8Array {
  'worklet';
  releaseGpuResources(context);
  const image = moveStillToImage(context, request);
  collectGarbage();
  return encodeAndDisposeImage(image, encoding);
}

const RENDER_TASKS: {
  [Name in TaskName]: (
    context: RenderContext,
    input: TaskInput<Name>,
  ) => TaskOutput<Name>;
} = {
  paintPixels,
  paintImage,
  paintStillTile,
  estimateEncodeDurationMs,
  encodeStill,
};

/** The entry point of a render thread. Inputs and outputs are plain, copyable data. */
export function runRenderTask<Name extends TaskName>(
  context: RenderContext,
  name: Name,
  input: TaskInput<Name>,
): TaskOutput<Name> {
  'worklet';
  return RENDER_TASKS[name](context, input);
}
