import type { FrameRequest } from '../render/types';
import type {
  BackgroundRenderer,
  ImageEncoding,
  StillOptions,
} from '../services/backgroundRenderer';
import { runUntilAborted } from '../utils/abort';
import { createTaskQueue, type TaskOptions } from '../utils/taskQueue';
import { runInForeground } from './foreground';
import type { TaskInput, TaskName, TaskOutput } from './renderTasks';
import { planTiles } from './tiles';

/** A thread that calls `runRenderTask` with a `RenderContext` of its own. */
export interface RenderThread {
  runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskOutput<Name>>;
  /** Frees the thread's memory. A running task may never settle. */
  dispose(): void;
}

async function renderStillOnThread(
  thread: RenderThread,
  request: FrameRequest,
  encoding: ImageEncoding,
  { signal, onPaintProgress, onEncodeStart }: StillOptions,
): Promise<Uint8Array> {
  const runTask: RenderThread['runTask'] = (name, input) =>
    runUntilAborted(() => thread.runTask(name, input), signal);

  const tiles = planTiles(request.size);
  for (const [index, region] of tiles.entries()) {
    await runInForeground(
      () => runTask('paintStillTile', { ...request, region }),
      signal,
    );
    onPaintProgress((index + 1) / tiles.length);
  }
  const input = { request, encoding };
  onEncodeStart(await runTask('estimateEncodeDurationMs', input));
  return runTask('encodeStill', input);
}

export function createThreadedRenderer(
  startThread: () => RenderThread,
): BackgroundRenderer {
  const enqueueTask = createTaskQueue();
  let idleThread: RenderThread | null = null;

  function acquireThread(): RenderThread {
    const thread = idleThread ?? startThread();
    idleThread = null;
    return thread;
  }

  const runSharedTask: RenderThread['runTask'] = async (name, input) => {
    const thread = acquireThread();
    try {
      const output = await thread.runTask(name, input);
      idleThread = thread;
      return output;
    } catch (error) {
      // The GPU context may be lost, so the next task starts a new thread.
      thread.dispose();
      throw error;
    }
  };

  function enqueueGpuTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options?: TaskOptions,
  ): Promise<TaskOutput<Name>> {
    return enqueueTask(
      () => runInForeground(() => runSharedTask(name, input), options?.signal),
      options,
    );
  }

  return {
    renderPixels: (request, options) =>
      enqueueGpuTask('paintPixels', request, options),

    renderImage: (request, encoding, options) =>
      enqueueGpuTask('paintImage', { request, encoding }, options),

    // Skia's encoder cannot be interrupted, so a still takes the idle thread out
    // of the queue, and later tasks start another instead of waiting for it.
    renderStill(request, encoding, options) {
      const renderOnOwnThread = async () => {
        const thread = await enqueueTask(async () => acquireThread(), {
          isUrgent: true,
        });
        try {
          return await renderStillOnThread(thread, request, encoding, options);
        } finally {
          thread.dispose();
        }
      };
      return runUntilAborted(renderOnOwnThread, options.signal);
    },
  };
}
