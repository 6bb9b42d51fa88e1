import type { OutputFile } from '../services/fileExchange';
import { throwIfAborted } from '../utils/abort';
import type { Size } from '../utils/geometry';
import { findUnusedExportPath } from './exportFiles';
import { clearExportMarker, setExportMarker } from './exportMarker';
import {
  getNameSuffix,
  planPoster,
  type ExportPlan,
  type VideoPlan,
} from './exportPlan';
import type { ExportRun } from './exportRun';
import { exportStill } from './exportStill';
import { exportVideo } from './exportVideo';
import { EXPORT_MIME_TYPES } from './formats';

export interface ExportOutput extends OutputFile {
  plan: ExportPlan;
  /** Lower than planned when the video encoder refused that size. */
  size: Size;
  byteCount: number;
  /** The first frame of a video for the web. */
  poster: OutputFile | null;
}

export function listOutputFiles(outputs: ExportOutput[]): OutputFile[] {
  return outputs.flatMap(({ path, mimeType, poster }) =>
    poster ? [{ path, mimeType }, poster] : [{ path, mimeType }],
  );
}

async function exportPoster(
  plan: VideoPlan,
  size: Size,
  run: ExportRun,
): Promise<OutputFile> {
  const posterPlan = planPoster(plan, size);
  // The video's progress is already complete, and must not start again.
  const { path } = await exportStill(posterPlan, {
    ...run,
    reportProgress: () => undefined,
  });
  return { path, mimeType: EXPORT_MIME_TYPES[posterPlan.format] };
}

async function writeOutput(
  plan: ExportPlan,
  run: ExportRun,
): Promise<ExportOutput> {
  const isVideo = plan.format === 'mp4';
  const { path, size } = await (isVideo
    ? exportVideo(plan, run)
    : exportStill(plan, run));
  const poster =
    isVideo && plan.isForWeb ? await exportPoster(plan, size, run) : null;
  const byteCount = await run.services.files.getFileSize(path);
  throwIfAborted(run.signal);
  const mimeType = EXPORT_MIME_TYPES[plan.format];
  return { plan, path, mimeType, size, byteCount, poster };
}

/** Writes the planned file beside those at `usedPaths`. When it rejects, no partial file remains. */
export async function runExport(
  plan: ExportPlan,
  run: Omit<ExportRun, 'reservePath'>,
  usedPaths: string[],
): Promise<ExportOutput> {
  const { files, keyValueStore } = run.services;
  const reservedPaths: string[] = [];

  function reservePath(filePlan: ExportPlan, size: Size): string {
    const { name, format } = filePlan;
    const path = findUnusedExportPath(keyValueStore, name, format, {
      suffix: getNameSuffix(filePlan, size),
      usedPaths,
    });
    reservedPaths.push(path);
    return path;
  }

  setExportMarker(keyValueStore, plan.request.size);
  try {
    return await writeOutput(plan, { ...run, reservePath });
  } catch (error) {
    // A failed delete must not replace `error`; the next clean-up retries it.
    await Promise.allSettled(reservedPaths.map(path => files.deleteFile(path)));
    throw error;
  } finally {
    clearExportMarker(keyValueStore);
  }
}
