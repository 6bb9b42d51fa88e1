import { isFrameOpaque } from '../render/planFrame';
import type { FrameRequest, PixelBuffer } from '../render/types';
import { createRasterImage, encodeAndDisposeImage } from './imageCodec';
import { initializeGpu } from './initializeGpu';
import { paintPixels } from './offscreen';
import type { RenderContext } from './renderContext';
import {
  encodeStill,
  estimateEncodeDurationMs,
  paintStillTile,
  writeStill,
  type EncodeInput,
  type TileInput,
  type WriteInput,
} from './stillTasks';
import { appendVideoFrame, paintVideoFrame } from './videoTasks';

interface Task<Input, Output> {
  input: Input;
  output: Output;
}

interface RenderTaskTypes {
  initializeGpu: Task<undefined, void>;
  paintPixels: Task<FrameRequest, PixelBuffer>;
  paintImage: Task<EncodeInput, Uint8Array>;
  paintStillTile: Task<TileInput, void>;
  estimateEncodeDurationMs: Task<EncodeInput, number>;
  encodeStill: Task<EncodeInput, void>;
  writeStill: Task<WriteInput, void>;
  paintVideoFrame: Task<FrameRequest, void>;
  appendVideoFrame: Task<undefined, void>;
}

export type TaskName = keyof RenderTaskTypes;
export type TaskInput<Name extends TaskName> = RenderTaskTypes[Name]['input'];
export type TaskOutput<Name extends TaskName> = RenderTaskTypes[Name]['output'];

/** A promise only where the `RenderPlatform` is asynchronous. */
type TaskResult<Name extends TaskName> =
  TaskOutput<Name> | Promise<TaskOutput<Name>>;

function paintImage(
  context: RenderContext,
  { request, encoding }: EncodeInput,
): Uint8Array {
  'worklet';
  const frame = paintPixels(context, { ...request, isDrawnOnce: true });
  const image = createRasterImage(frame, isFrameOpaque(request));
  return encodeAndDisposeImage(image, encoding);
}

const RENDER_TASKS: {
  [Name in TaskName]: (
    context: RenderContext,
    input: TaskInput<Name>,
  ) => TaskResult<Name>;
} = {
  initializeGpu,
  paintPixels,
  paintImage,
  paintStillTile,
  estimateEncodeDurationMs,
  encodeStill,
  writeStill,
  paintVideoFrame,
  appendVideoFrame,
};

/** The entry point of a render thread. Inputs and outputs are plain, copyable data. */
export function runRenderTask<Name extends TaskName>(
  context: RenderContext,
  name: Name,
  input: TaskInput<Name>,
): TaskResult<Name> {
  'worklet';
  return RENDER_TASKS[name](context, input);
}
