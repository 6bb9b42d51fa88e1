import { sumBy } from '../utils/aggregate';
import type { UserFacingError } from '../utils/errors';
import { describeExportError } from './exportErrors';
import { deleteLeftoverExports } from './exportFiles';
import type { ExportPlan } from './exportPlan';
import type { ExportServices, FileProgress } from './exportRun';
import { listOutputFiles, runExport, type ExportOutput } from './runExport';
import { createTimeEstimator } from './timeEstimator';

export interface SetProgress extends FileProgress {
  /** Of the plan in progress. */
  planIndex: number;
  /** Of the whole set, 0–1. */
  progress: number;
}

export interface ExportFailure {
  plan: ExportPlan;
  error: UserFacingError;
}

export interface SetResult {
  outputs: ExportOutput[];
  failures: ExportFailure[];
}

interface SetRun {
  services: ExportServices;
  signal: AbortSignal;
  /** The files of an earlier run that this one adds to. */
  keptOutputs: ExportOutput[];
  reportProgress(progress: SetProgress): void;
}

function countPixels(plans: ExportPlan[]): number {
  return sumBy(plans, plan => {
    const { width, height } = plan.request.size;
    return width * height * (plan.format === 'mp4' ? plan.frameCount : 1);
  });
}

function getSetProgress(
  plans: ExportPlan[],
  plan: ExportPlan,
  fileProgress: number,
): number {
  const earlierPlans = plans.slice(0, plans.indexOf(plan));
  const finishedPixelCount =
    countPixels(earlierPlans) + fileProgress * countPixels([plan]);
  return finishedPixelCount / countPixels(plans);
}

function listPaths(outputs: ExportOutput[]): string[] {
  return listOutputFiles(outputs).map(file => file.path);
}

async function exportInTurn(
  plans: ExportPlan[],
  run: SetRun,
): Promise<SetResult> {
  const outputs = [...run.keptOutputs];
  const failures: ExportFailure[] = [];
  const timeEstimator = createTimeEstimator();

  function reportFileProgress(plan: ExportPlan, file: FileProgress): void {
    const progress = getSetProgress(plans, plan, file.fileProgress);
    // One still advances at two rates, so its encoder's own estimate is better.
    const isSingleStill = plans.length === 1 && plan.format !== 'mp4';
    // The time before the first progress is start-up, which would distort the rate.
    const hasRate = !isSingleStill && progress > 0;
    run.reportProgress({
      ...file,
      planIndex: plans.indexOf(plan),
      progress,
      remainingSec: hasRate
        ? timeEstimator.estimateRemainingSec(progress)
        : file.remainingSec,
    });
  }

  for (const plan of plans) {
    const reportProgress = (file: FileProgress) =>
      reportFileProgress(plan, file);
    try {
      outputs.push(
        await runExport(plan, { ...run, reportProgress }, listPaths(outputs)),
      );
    } catch (cause) {
      if (run.signal.aborted) {
        break;
      }
      const error = describeExportError(cause, plan.request.size);
      failures.push({ plan, error });
    }
  }
  timeEstimator.dispose();
  return { outputs, failures };
}

/** Exports one plan at a time. A failure keeps the other files; an abort deletes this run's. */
export async function runExportSet(
  plans: ExportPlan[],
  run: SetRun,
): Promise<SetResult> {
  const { services, signal } = run;
  const deleteUnkeptFiles = () =>
    Promise.allSettled([
      deleteLeftoverExports(services, listPaths(run.keptOutputs)),
    ]);

  const releaseWakeLock = services.wakeLock.acquire();
  await deleteUnkeptFiles();
  const result = await exportInTurn(plans, run).finally(releaseWakeLock);
  if (signal.aborted) {
    await deleteUnkeptFiles();
  }
  return result;
}
