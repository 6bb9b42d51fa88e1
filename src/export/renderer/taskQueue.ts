import type { RenderOptions } from '../../services/backgroundRenderer';
import { runUntilAborted } from '../../utils/abort';

export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
  options?: RenderOptions,
) => Promise<Result>;

interface QueueEntry {
  run(): Promise<void>;
  isUrgent: RenderOptions['isUrgent'];
}

/** Runs one task at a time: urgent tasks first, otherwise in call order. */
export function createTaskQueue(): EnqueueTask {
  const entries: QueueEntry[] = [];
  let isRunning = false;

  function runNextEntry(): void {
    const urgentIndex = entries.findIndex(({ isUrgent }) =>
      typeof isUrgent === 'function' ? isUrgent() : isUrgent,
    );
    const [entry] = entries.splice(Math.max(0, urgentIndex), 1);
    isRunning = entry !== undefined;
    void entry?.run().then(runNextEntry);
  }

  return (task, { signal, isUrgent } = {}) =>
    runUntilAborted(
      () =>
        new Promise((resolve, reject) => {
          const run = async () => {
            if (!signal?.aborted) {
              await task().then(resolve, reject);
            }
          };
          entries.push({ run, isUrgent });
          if (!isRunning) {
            runNextEntry();
          }
        }),
      signal,
    );
}
