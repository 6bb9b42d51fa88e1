import { createStore, type StoreApi } from 'zustand';
import type { UserFacingError } from '../utils/errors';
import { getItem } from '../utils/getItem';
import { createTaskQueue } from '../utils/taskQueue';
import type { ExportPlan } from './exportPlan';
import type { ExportServices } from './exportRun';
import { runExportSet, type SetProgress, type SetResult } from './runExportSet';

export interface RunningStatus extends SetProgress {
  plans: ExportPlan[];
}

/** At least one file is ready. */
export interface DoneStatus extends SetResult {
  state: 'done';
}

export type SettledStatus =
  | { state: 'idle' | 'cancelled' }
  | DoneStatus
  | { state: 'failed'; error: UserFacingError };

type ExportStatus = RunningStatus | SettledStatus;

export interface ExportJob {
  store: StoreApi<ExportStatus>;
  /** Does nothing while running. Resolves after clean-up, and never rejects. */
  start(plans: ExportPlan[]): Promise<void>;
  /** Runs the failed plans of a finished set again, keeping its files. */
  retryFailures(): Promise<void>;
  /** Changes the state at once; the run's files are deleted afterwards. */
  cancel(): void;
  /** Returns a finished job to `idle`. */
  reset(): void;
}

/** Jobs share one encoder and directory, so each waits for the previous clean-up. */
const enqueueExport = createTaskQueue();

/** Each export deletes the previous one's files, which its job must stop offering. */
let resetPreviousJob: (() => void) | undefined;

export function isRunning(status: ExportStatus): status is RunningStatus {
  return status.state === 'rendering' || status.state === 'encoding';
}

/** Orders the files as `setPlans`, wherever a retry has put them. */
function toSettledStatus(
  { outputs, failures }: SetResult,
  setPlans: ExportPlan[],
): SettledStatus {
  if (outputs.length === 0) {
    return { state: 'failed', error: getItem(failures, 0).error };
  }
  const orderedOutputs = setPlans.flatMap(plan =>
    outputs.filter(output => output.plan === plan),
  );
  return { state: 'done', outputs: orderedOutputs, failures };
}

export function createExportJob(services: ExportServices): ExportJob {
  const store = createStore<ExportStatus>(() => ({ state: 'idle' }));
  let controller = new AbortController();
  let setPlans: ExportPlan[] = [];
  /** The finished set that the current run adds to. */
  let retriedStatus: DoneStatus | undefined;

  function resetJob(): void {
    if (!isRunning(store.getState())) {
      store.setState({ state: 'idle' }, true);
    }
  }

  function runPlans(plans: ExportPlan[]): Promise<void> {
    controller = new AbortController();
    const { signal } = controller;
    const keptOutputs = retriedStatus?.outputs ?? [];
    const reportProgress = (progress: SetProgress) => {
      if (!signal.aborted) {
        store.setState({ ...progress, plans }, true);
      }
    };

    reportProgress({
      state: 'rendering',
      planIndex: 0,
      progress: 0,
      fileProgress: 0,
      size: getItem(plans, 0).request.size,
      remainingSec: null,
    });
    return enqueueExport(async () => {
      resetPreviousJob?.();
      resetPreviousJob = resetJob;
      const run = { services, signal, keptOutputs, reportProgress };
      const result = await runExportSet(plans, run);
      if (!signal.aborted) {
        store.setState(toSettledStatus(result, setPlans), true);
      }
    });
  }

  return {
    store,

    async start(plans) {
      if (!isRunning(store.getState())) {
        setPlans = plans;
        retriedStatus = undefined;
        await runPlans(plans);
      }
    },

    async retryFailures() {
      const status = store.getState();
      if (status.state === 'done' && status.failures.length > 0) {
        retriedStatus = status;
        await runPlans(status.failures.map(failure => failure.plan));
      }
    },

    cancel() {
      if (isRunning(store.getState())) {
        controller.abort();
        store.setState(retriedStatus ?? { state: 'cancelled' }, true);
      }
    },

    reset: resetJob,
  };
}
