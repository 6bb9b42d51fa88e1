import type { RenderOptions } from '../../services/backgroundRenderer';
import { runUntilAborted } from '../../utils/abort';

export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
  options?: RenderOptions,
) => Promise<Result>;

/** Runs one task at a time: urgent tasks first, otherwise in call order. */
export function createTaskQueue(): EnqueueTask {
  const urgentTasks: (() => Promise<void>)[] = [];
  const normalTasks: (() => Promise<void>)[] = [];
  let isRunning = false;

  function runNextTask(): void {
    const task = urgentTasks.shift() ?? normalTasks.shift();
    isRunning = task !== undefined;
    void task?.().then(runNextTask);
  }

  return (task, { signal, isUrgent } = {}) =>
    runUntilAborted(
      () =>
        new Promise((resolve, reject) => {
          (isUrgent ? urgentTasks : normalTasks).push(async () => {
            if (!signal?.aborted) {
              await task().then(resolve, reject);
            }
          });
          if (!isRunning) {
            runNextTask();
          }
        }),
      signal,
    );
}
