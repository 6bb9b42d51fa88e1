import { runUntilAborted, throwIfAborted } from '../../utils/abort';
import { isAppInForeground, subscribeToAppState } from '../../utils/appState';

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

/**
 * Runs `gpuTask` in the foreground. iOS discards GPU work submitted from the
 * background, so a run that overlapped the background is repeated.
 */
export async function runInForeground<Result>(
  gpuTask: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  await waitForForeground(signal);
  let wasInterrupted = false;
  const unsubscribe = subscribeToAppState(() => {
    wasInterrupted ||= !isAppInForeground();
  });
  const result = gpuTask();
  await result.then(unsubscribe, unsubscribe);
  return wasInterrupted ? runInForeground(gpuTask, signal) : result;
}
