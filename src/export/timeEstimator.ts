import { subscribeToAppState } from '../utils/appState';

const MIN_SAMPLE_DURATION_MS = 1000;

interface TimeEstimator {
  /** Returns null until a rate has been measured. `progress` is 0–1. */
  estimateRemainingSec(progress: number): number | null;
  dispose(): void;
}

/** Measures again after each app state change, so time spent paused does not count. */
export function createTimeEstimator(): TimeEstimator {
  let baseline: { timeMs: number; progress: number } | null = null;
  return {
    estimateRemainingSec(progress) {
      baseline ??= { timeMs: Date.now(), progress };
      const elapsedMs = Date.now() - baseline.timeMs;
      if (
        elapsedMs < MIN_SAMPLE_DURATION_MS ||
        progress === baseline.progress
      ) {
        return null;
      }
      const progressPerSec =
        (progress - baseline.progress) / (elapsedMs / 1000);
      return (1 - progress) / progressPerSec;
    },
    dispose: subscribeToAppState(() => {
      baseline = null;
    }),
  };
}
