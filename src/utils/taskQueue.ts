import { runUntilAborted, throwIfAborted } from './abort';

export interface TaskOptions {
  /** Aborting rejects the call at once, and drops its task if it has not started. */
  signal?: AbortSignal;
  /** Urgent tasks run first. A function is called each time a task is selected. */
  isUrgent?: boolean | (() => boolean);
}

type EnqueueTask = <Result>(
  task: () => Promise<Result>,
  options?: TaskOptions,
) => Promise<Result>;

interface QueueEntry {
  run(): Promise<void>;
  isUrgent: TaskOptions['isUrgent'];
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
            try {
              throwIfAborted(signal);
              resolve(await task());
            } catch (error) {
              reject(error);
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
