import type { TaskInput, TaskName, TaskOutput } from './renderTasks';

/** A thread that calls `runRenderTask` with a `RenderContext` of its own. */
export interface RenderThread {
  /** Rejects with `OutOfMemoryError` or `StorageFullError` when that is the cause. */
  runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskOutput<Name>>;
  /** Frees the thread's memory. A running task may never settle. */
  dispose(): void;
}
