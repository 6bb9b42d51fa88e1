import { runUntilAborted, throwIfAborted } from '../utils/abort';
import { isAppInForeground, subscribeToAppState } from '../utils/appState';

function waitForAppStateChange(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = subscribeToAppState(() => {
      unsubscribe();
      resolve();
    });
  });
}

export async function waitForForeground(signal?: AbortSignal): Promise<void> {
  while (!isAppInForeground()) {
    await runUntilAborted(waitForAppStateChange, signal);
  }
  throwIfAborted(signal);
}

/** Records whether the app enters the background before `dispose` is called. */
export function watchForBackground() {
  let wasInBackground = false;
  const dispose = subscribeToAppState(() => {
    wasInBackground ||= !isAppInForeground();
  });
  return { wasInBackground: () => wasInBackground, dispose };
}

/**
 * Runs `gpuTask` in the foreground. iOS discards GPU work submitted from the
 * background, so a run that overlapped the background is repeated.
 */
export async function runInForeground<Result>(
  gpuTask: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  await waitForForeground(signal);
  const watcher = watchForBackground();
  const result = gpuTask();
  await result.then(watcher.dispose, watcher.dispose);
  return watcher.wasInBackground() ? runInForeground(gpuTask, signal) : result;
}
