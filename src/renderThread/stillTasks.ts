import type { SkImage } from '@shopify/react-native-skia';
import { isFrameOpaque } from '../render/planFrame';
import type { FrameRequest, PixelBuffer } from '../render/types';
import type { ImageEncoding } from '../services/backgroundRenderer';
import { collectGarbage } from '../utils/collectGarbage';
import type { Rect } from '../utils/geometry';
import { WEBP_DEBAND_NOISE } from './deband/debandNoise';
import { paintDebandedPixels } from './deband/paintDebanded';
import {
  createRasterImage,
  encodeAndDisposeImage,
  isLossless,
} from './imageCodec';
import { paintPixels } from './offscreen';
import { replaceColorSpaceChunks } from './png/colorSpaceChunk';
import { releaseGpuResources, type RenderContext } from './renderContext';
import { BYTES_PER_PIXEL, copyTile } from './tiles';

/** The fraction of a still's rows that is encoded to estimate the time for all. */
const SAMPLE_ROW_FRACTION = 0.01;

export interface EncodeInput {
  request: FrameRequest;
  encoding: ImageEncoding;
}

export interface TileInput extends EncodeInput {
  region: Rect;
}

export interface WriteInput {
  path: string;
  /** Null for a format other than PNG. */
  colorSpaceChunk: number[] | null;
}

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

export function paintStillTile(
  context: RenderContext,
  { request, encoding, region }: TileInput,
): void {
  'worklet';
  const tileRequest = { ...request, region };
  const tile = isLossless(encoding)
    ? paintPixels(context, tileRequest)
    : paintDebandedPixels(context, tileRequest, WEBP_DEBAND_NOISE);
  copyTile(tile, getStill(context, request), region);
}

export function estimateEncodeDurationMs(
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
  context.still = undefined;
  return createRasterImage(still, isFrameOpaque(request));
}

/** Each copy of the pixels is freed before the one after next is made, so at most two exist. */
export function encodeStill(
  context: RenderContext,
  { request, encoding }: EncodeInput,
): void {
  'worklet';
  releaseGpuResources(context);
  const image = moveStillToImage(context, request);
  collectGarbage();
  context.encodedStill = encodeAndDisposeImage(image, encoding);
}

export function writeStill(
  { platform, encodedStill }: RenderContext,
  { path, colorSpaceChunk }: WriteInput,
): void | Promise<void> {
  'worklet';
  if (!encodedStill) {
    throw new Error('writeStill was called before encodeStill');
  }
  const parts = colorSpaceChunk
    ? replaceColorSpaceChunks(encodedStill, colorSpaceChunk)
    : [encodedStill];
  return platform.writeFile(path, parts);
}
