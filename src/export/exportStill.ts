import { throwIfAborted } from '../utils/abort';
import { lerp } from '../utils/math';
import type { StillPlan } from './exportPlan';
import {
  PROGRESS_INTERVAL_MS,
  type ExportProgress,
  type ExportRun,
} from './exportRun';
import { tagDisplayP3 } from './png/tagDisplayP3';

const PROGRESS_AFTER_PAINTING = 0.25;
const PROGRESS_AFTER_ENCODING = 0.97;
/** Bounds both the copy that a write makes and the delay before a cancel takes effect. */
const WRITE_CHUNK_BYTE_COUNT = 16 * 2 ** 20;

/** Skia's encoder reports nothing, so its progress is elapsed time over a timed sample. */
function getEncodeProgress(
  elapsedMs: number,
  estimatedDurationMs: number,
): ExportProgress {
  const isOverdue = elapsedMs >= estimatedDurationMs;
  const fraction = isOverdue ? 1 : elapsedMs / estimatedDurationMs;
  return {
    state: 'encoding',
    progress: lerp(PROGRESS_AFTER_PAINTING, PROGRESS_AFTER_ENCODING, fraction),
    remainingSec: isOverdue ? null : (estimatedDurationMs - elapsedMs) / 1000,
  };
}

async function renderEncodedStill(
  { request, format, quality }: StillPlan,
  { services, signal, reportProgress }: ExportRun,
): Promise<Uint8Array> {
  let progressTimer: ReturnType<typeof setInterval> | undefined;
  try {
    return await services.renderer.renderStill(
      request,
      { format, quality },
      {
        signal,
        onPaintProgress: fraction =>
          reportProgress({
            state: 'rendering',
            progress: fraction * PROGRESS_AFTER_PAINTING,
            remainingSec: null,
          }),
        onEncodeStart(estimatedDurationMs) {
          const startTimeMs = Date.now();
          const reportEncodeProgress = () =>
            reportProgress(
              getEncodeProgress(Date.now() - startTimeMs, estimatedDurationMs),
            );
          reportEncodeProgress();
          progressTimer = setInterval(
            reportEncodeProgress,
            PROGRESS_INTERVAL_MS,
          );
        },
      },
    );
  } finally {
    clearInterval(progressTimer);
  }
}

async function writeParts(
  parts: Uint8Array[],
  { services: { files }, outputPath, signal }: ExportRun,
): Promise<void> {
  let isFirstChunk = true;
  for (const part of parts) {
    for (
      let offset = 0;
      offset < part.length;
      offset += WRITE_CHUNK_BYTE_COUNT
    ) {
      throwIfAborted(signal);
      const chunk = part.subarray(offset, offset + WRITE_CHUNK_BYTE_COUNT);
      await (isFirstChunk
        ? files.writeFile(outputPath, chunk)
        : files.appendFile(outputPath, chunk));
      isFirstChunk = false;
    }
  }
}

export async function exportStill(
  plan: StillPlan,
  run: ExportRun,
): Promise<void> {
  const bytes = await renderEncodedStill(plan, run);
  await writeParts(plan.format === 'png' ? tagDisplayP3(bytes) : [bytes], run);
}
