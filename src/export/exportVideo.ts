import type { PixelBuffer } from '../render/types';
import {
  waitForForeground,
  watchForBackground,
} from '../renderThread/foreground';
import { StorageFullError } from '../services/fileStore';
import { runUntilAborted } from '../utils/abort';
import { isAppInForeground } from '../utils/appState';
import { UserFacingError } from '../utils/errors';
import type { Size } from '../utils/geometry';
import { EXPORT_FAILED_MESSAGE } from './exportErrors';
import { getFrameTimeSec, type VideoPlan } from './exportPlan';
import { PROGRESS_INTERVAL_MS, type ExportRun } from './exportRun';
import { formatSize } from './labels';
import { listFallbackSizes } from './sizes';
import { createTimeEstimator } from './timeEstimator';
import { getBitsPerSecond } from './videoBitrate';

function renderFrame(
  plan: VideoPlan,
  size: Size,
  frameIndex: number,
  { services, signal }: ExportRun,
): Promise<PixelBuffer> {
  return services.renderer.renderPixels(
    { ...plan.request, size, timeSec: getFrameTimeSec(plan, frameIndex) },
    { signal, isUrgent: true },
  );
}

async function callEncoder<Result>(
  call: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  await waitForForeground(signal);
  return runUntilAborted(call, signal);
}

/** Starts the encoder and appends frame 0. Returns false when it refuses `size`. */
async function tryStartVideo(
  plan: VideoPlan,
  size: Size,
  run: ExportRun,
): Promise<boolean> {
  const { videoEncoder } = run.services;
  const options = {
    path: run.outputPath,
    size,
    fps: plan.fps,
    bitsPerSecond: getBitsPerSecond(plan.request.design, size, plan.fps),
  };
  const outcome = await callEncoder(
    () => videoEncoder.start(options),
    run.signal,
  );
  if (outcome === 'refused') {
    return false;
  }
  const frame = await renderFrame(plan, size, 0, run);
  try {
    await callEncoder(() => videoEncoder.append(frame), run.signal);
    return true;
  } catch (error) {
    const hasOtherCause =
      run.signal.aborted ||
      error instanceof StorageFullError ||
      !isAppInForeground();
    if (hasOtherCause) {
      throw error;
    }
    await videoEncoder.cancel();
    return false;
  }
}

async function startAtLargestAcceptedSize(
  plan: VideoPlan,
  run: ExportRun,
): Promise<Size> {
  const { aspectRatio } = plan.request.design;
  for (const size of listFallbackSizes(plan.request.size, aspectRatio)) {
    if (await tryStartVideo(plan, size, run)) {
      return size;
    }
  }
  throw new UserFacingError(
    EXPORT_FAILED_MESSAGE,
    `This device’s video encoder can’t make ${formatSize(plan.request.size)} at ${plan.fps} fps, or any lower size of that shape.`,
  );
}

/** Renders each frame while the previous one encodes, so at most two are held. */
async function appendRemainingFrames(
  plan: VideoPlan,
  size: Size,
  run: ExportRun,
): Promise<void> {
  const { videoEncoder } = run.services;
  const timeEstimator = createTimeEstimator();
  let pendingAppend = Promise.resolve();
  let lastReportTimeMs = 0;
  try {
    for (let frameIndex = 1; frameIndex < plan.frameCount; frameIndex++) {
      const [frame] = await Promise.all([
        renderFrame(plan, size, frameIndex, run),
        pendingAppend,
      ]);
      pendingAppend = callEncoder(() => videoEncoder.append(frame), run.signal);
      if (Date.now() - lastReportTimeMs >= PROGRESS_INTERVAL_MS) {
        lastReportTimeMs = Date.now();
        const progress = frameIndex / plan.frameCount;
        run.reportProgress({
          state: 'rendering',
          progress,
          remainingSec: timeEstimator.estimateRemainingSec(progress),
        });
      }
    }
    await pendingAppend;
  } finally {
    timeEstimator.dispose();
  }
}

/** Returns the size that the encoder accepted. A failure leaves the encoder idle. */
export async function exportVideo(
  plan: VideoPlan,
  run: ExportRun,
): Promise<Size> {
  const { videoEncoder } = run.services;
  const watcher = watchForBackground();
  try {
    const size = await startAtLargestAcceptedSize(plan, run);
    await appendRemainingFrames(plan, size, run);
    run.reportProgress({ state: 'encoding', progress: 1, remainingSec: null });
    await callEncoder(() => videoEncoder.finish(), run.signal);
    return size;
  } catch (error) {
    await Promise.allSettled([videoEncoder.cancel()]);
    if (watcher.wasInBackground() && !(error instanceof StorageFullError)) {
      throw new UserFacingError(
        EXPORT_FAILED_MESSAGE,
        'The video encoder stopped while Huefold was in the background. Keep the app open until the export finishes.',
      );
    }
    throw error;
  } finally {
    watcher.dispose();
  }
}
