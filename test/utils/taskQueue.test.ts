import { AbortError } from '../../src/utils/abort';
import { createTaskQueue } from '../../src/utils/taskQueue';

/** Returns a queue whose first task is running, so that later tasks wait. */
function createBusyQueue() {
  const enqueueTask = createTaskQueue();
  const startedNames = [];
  enqueueTask(async () => {});
  return {
    enqueueNamed: (name, options?) =>
      enqueueTask(async () => startedNames.push(name), options),
    drainQueue: () => enqueueTask(async () => startedNames),
  };
}

test('runs urgent tasks first, and the rest in call order', async () => {
  const { enqueueNamed, drainQueue } = createBusyQueue();
  enqueueNamed('first');
  enqueueNamed('second');
  enqueueNamed('urgent', { isUrgent: true });
  expect(await drainQueue()).toEqual(['urgent', 'first', 'second']);
});

test('promotes a task that becomes urgent while queued', async () => {
  const { enqueueNamed, drainQueue } = createBusyQueue();
  let isVisible = false;
  enqueueNamed('first');
  enqueueNamed('second', { isUrgent: () => isVisible });
  isVisible = true;
  expect(await drainQueue()).toEqual(['second', 'first']);
});

test('rejects an aborted task at once and never starts it', async () => {
  const { enqueueNamed, drainQueue } = createBusyQueue();
  const controller = new AbortController();
  const result = enqueueNamed('stale', { signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toThrow(AbortError);
  expect(await drainQueue()).toEqual([]);
});

test('continues after a task that throws synchronously', async () => {
  const enqueueTask = createTaskQueue();
  const failure = enqueueTask(() => {
    throw new Error('invalid argument');
  });
  await expect(failure).rejects.toThrow('invalid argument');
  expect(await enqueueTask(async () => 'next')).toBe('next');
});
