import { throwIfAborted } from '../utils/abort';
import type { Size } from '../utils/geometry';
import { deleteLeftoverExports, findUnusedExportPath } from './exportFiles';
import { clearExportMarker, setExportMarker } from './exportMarker';
import type { ExportPlan } from './exportPlan';
import type { ExportRun } from './exportRun';
import { exportStill } from './exportStill';
import { exportVideo } from './exportVideo';

export interface ExportOutput {
  path: string;
  /** Lower than planned when the video encoder refused that size. */
  size: Size;
  byteCount: number;
}

async function writeOutput(
  plan: ExportPlan,
  run: ExportRun,
): Promise<ExportOutput> {
  let { size } = plan.request;
  if (plan.format === 'mp4') {
    size = await exportVideo(plan, run);
  } else {
    await exportStill(plan, run);
  }
  const byteCount = await run.services.files.getFileSize(run.outputPath);
  throwIfAborted(run.signal);
  return { path: run.outputPath, size, byteCount };
}

/** Writes the planned file. When it rejects, no partial file remains. */
export async function runExport(
  plan: ExportPlan,
  run: Omit<ExportRun, 'outputPath'>,
): Promise<ExportOutput> {
  const { files, keyValueStore } = run.services;
  await deleteLeftoverExports(run.services);
  const outputPath = findUnusedExportPath(
    keyValueStore,
    plan.name,
    plan.format,
  );
  try {
    setExportMarker(keyValueStore, plan.request.size);
    return await writeOutput(plan, { ...run, outputPath });
  } catch (error) {
    // A failed delete must not replace `error`; the next clean-up retries it.
    await Promise.allSettled([files.deleteFile(outputPath)]);
    throw error;
  } finally {
    clearExportMarker(keyValueStore);
  }
}
