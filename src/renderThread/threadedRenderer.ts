import type { BackgroundRenderer } from '../services/backgroundRenderer';
import { createTaskQueue, type TaskOptions } from '../utils/taskQueue';
import { renderStillOnThread, renderVideoOnThread } from './exportSequences';
import { runInForeground } from './foreground';
import type { TaskInput, TaskName, TaskOutput } from './renderTasks';
import type { RenderThread } from './renderThread';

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

  /**
   * An export takes the idle thread out of the queue, and later tasks start
   * another instead of waiting for it. Its large buffers end with the thread.
   */
  async function runOnOwnThread(
    runSequence: (thread: RenderThread) => Promise<void>,
    signal: AbortSignal,
  ): Promise<void> {
    let thread: RenderThread | undefined;
    try {
      const takeThread = async () => (thread = acquireThread());
      await runSequence(
        await enqueueTask(takeThread, { signal, isUrgent: true }),
      );
    } finally {
      thread?.dispose();
    }
  }

  return {
    prepareThread: () => enqueueGpuTask('initializeGpu', undefined),

    renderPixels: (request, options) =>
      enqueueGpuTask('paintPixels', request, options),

    renderImage: (request, encoding, options) =>
      enqueueGpuTask('paintImage', { request, encoding }, options),

    renderStill: (request, encoding, options) =>
      runOnOwnThread(
        thread => renderStillOnThread(thread, request, encoding, options),
        options.signal,
      ),

    renderVideo: (requests, options) =>
      runOnOwnThread(
        thread => renderVideoOnThread(thread, requests, options),
        options.signal,
      ),
  };
}
