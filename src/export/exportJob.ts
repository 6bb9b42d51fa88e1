import { createStore, type StoreApi } from 'zustand';
import type { UserFacingError } from '../utils/errors';
import { createTaskQueue } from '../utils/taskQueue';
import { describeExportError } from './exportErrors';
import type { ExportPlan } from './exportPlan';
import type { ExportProgress, ExportServices } from './exportRun';
import { runExport, type ExportOutput } from './runExport';

export interface RunningStatus extends ExportProgress {
  plan: ExportPlan;
}

export interface DoneStatus {
  state: 'done';
  plan: ExportPlan;
  output: ExportOutput;
}

export type SettledStatus =
  | { state: 'idle' | 'cancelled' }
  | DoneStatus
  | { state: 'failed'; error: UserFacingError };

type ExportStatus = RunningStatus | SettledStatus;

export interface ExportJob {
  store: StoreApi<ExportStatus>;
  /** Does nothing while running. Resolves after clean-up, and never rejects. */
  start(plan: ExportPlan): Promise<void>;
  /** Changes the state at once; the partial file is deleted afterwards. */
  cancel(): void;
  /** Returns a finished job to `idle`. */
  reset(): void;
}

/** Jobs share one encoder and directory, so each waits for the previous clean-up. */
const enqueueExport = createTaskQueue();

/** Each export deletes the previous one's file, which its job must stop offering. */
let resetPreviousJob: (() => void) | undefined;

export function isRunning(status: ExportStatus): status is RunningStatus {
  return status.state === 'rendering' || status.state === 'encoding';
}

export function createExportJob(services: ExportServices): ExportJob {
  const store = createStore<ExportStatus>(() => ({ state: 'idle' }));
  let controller = new AbortController();

  function resetJob(): void {
    if (!isRunning(store.getState())) {
      store.setState({ state: 'idle' }, true);
    }
  }

  return {
    store,

    async start(plan) {
      if (isRunning(store.getState())) {
        return;
      }
      controller = new AbortController();
      const { signal } = controller;
      const publishStatus = (status: ExportStatus) => {
        if (!signal.aborted) {
          store.setState(status, true);
        }
      };
      const reportProgress = (progress: ExportProgress) =>
        publishStatus({ ...progress, plan });

      reportProgress({ state: 'rendering', progress: 0, remainingSec: null });
      try {
        await enqueueExport(async () => {
          resetPreviousJob?.();
          resetPreviousJob = resetJob;
          const run = { services, signal, reportProgress };
          const output = await runExport(plan, run);
          publishStatus({ state: 'done', plan, output });
        });
      } catch (error) {
        publishStatus({
          state: 'failed',
          error: describeExportError(error, plan.request.size),
        });
      }
    },

    cancel() {
      if (isRunning(store.getState())) {
        controller.abort();
        store.setState({ state: 'cancelled' }, true);
      }
    },

    reset: resetJob,
  };
}
