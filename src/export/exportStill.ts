import { lerp } from '../utils/math';
import type { StillPlan } from './exportPlan';
import {
  PROGRESS_INTERVAL_MS,
  type ExportRun,
  type FileProgress,
} from './exportRun';

const PROGRESS_AFTER_PAINTING = 0.25;
const PROGRESS_AFTER_ENCODING = 0.97;

/** Skia's encoder reports nothing, so its progress is elapsed time over a timed sample. */
function getEncodeProgress(
  elapsedMs: number,
  estimatedDurationMs: number,
): Omit<FileProgress, 'size'> {
  const isOverdue = elapsedMs >= estimatedDurationMs;
  const fraction = isOverdue ? 1 : elapsedMs / estimatedDurationMs;
  return {
    state: 'encoding',
    fileProgress: lerp(
      PROGRESS_AFTER_PAINTING,
      PROGRESS_AFTER_ENCODING,
      fraction,
    ),
    remainingSec: isOverdue ? null : (estimatedDurationMs - elapsedMs) / 1000,
  };
}

export async function exportStill(
  plan: StillPlan,
  { services, signal, reservePath, reportProgress }: ExportRun,
) {
  const { request, format, quality } = plan;
  const { size } = request;
  const path = reservePath(plan, size);
  let progressTimer: ReturnType<typeof setInterval> | undefined;

  const onPaintProgress = (fraction: number) =>
    reportProgress({
      state: 'rendering',
      fileProgress: fraction * PROGRESS_AFTER_PAINTING,
      size,
      remainingSec: null,
    });

  const onEncodeStart = (estimatedDurationMs: number) => {
    const startTimeMs = Date.now();
    const reportEncodeProgress = () =>
      reportProgress({
        ...getEncodeProgress(Date.now() - startTimeMs, estimatedDurationMs),
        size,
      });
    reportEncodeProgress();
    progressTimer = setInterval(reportEncodeProgress, PROGRESS_INTERVAL_MS);
  };

  try {
    const options = { path, signal, onPaintProgress, onEncodeStart };
    await services.renderer.renderStill(request, { format, quality }, options);
    return { path, size };
  } finally {
    clearInterval(progressTimer);
  }
}
