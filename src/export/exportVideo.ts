import {
  waitForForeground,
  watchForBackground,
} from '../renderThread/foreground';
import { StorageFullError } from '../services/fileStore';
import { runUntilAborted } from '../utils/abort';
import { UserFacingError } from '../utils/errors';
import type { Size } from '../utils/geometry';
import { EXPORT_FAILED_MESSAGE } from './exportErrors';
import { listFrameRequests, type VideoPlan } from './exportPlan';
import { PROGRESS_INTERVAL_MS, type ExportRun } from './exportRun';
import { formatSize } from './labels';
import { listFallbackSizes } from './sizes';
import { getEncoderOptions } from './videoEncoding';

interface VideoFile {
  path: string;
  /** The size that the encoder accepted. */
  size: Size;
}

async function callEncoder<Result>(
  call: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  await waitForForeground(signal);
  return runUntilAborted(call, signal);
}

async function startAtLargestAcceptedSize(
  plan: VideoPlan,
  { services, signal, reservePath }: ExportRun,
): Promise<VideoFile> {
  const { aspectRatio } = plan.request.design;
  for (const size of listFallbackSizes(plan.request.size, aspectRatio)) {
    const path = reservePath(plan, size);
    const options = { ...getEncoderOptions(plan, size), path };
    const outcome = await callEncoder(
      () => services.videoEncoder.start(options),
      signal,
    );
    if (outcome === 'started') {
      return { path, size };
    }
  }
  throw new UserFacingError(
    EXPORT_FAILED_MESSAGE,
    `This device’s video encoder can’t make ${formatSize(plan.request.size)} at ${plan.fps} fps, or any lower size of that shape.`,
  );
}

async function appendFrames(
  plan: VideoPlan,
  size: Size,
  { services, signal, reportProgress }: ExportRun,
): Promise<void> {
  let lastReportTimeMs = 0;
  const reportFrameCount = (frameCount: number) =>
    reportProgress({
      state: 'rendering',
      fileProgress: frameCount / plan.frameCount,
      size,
      remainingSec: null,
    });

  reportFrameCount(0);
  await services.renderer.renderVideo(listFrameRequests(plan, size), {
    signal,
    onFrameAppended(frameCount) {
      if (Date.now() - lastReportTimeMs >= PROGRESS_INTERVAL_MS) {
        lastReportTimeMs = Date.now();
        reportFrameCount(frameCount);
      }
    },
  });
}

/** A failure leaves the encoder idle. */
export async function exportVideo(
  plan: VideoPlan,
  run: ExportRun,
): Promise<VideoFile> {
  const { videoEncoder } = run.services;
  const watcher = watchForBackground();
  try {
    const { path, size } = await startAtLargestAcceptedSize(plan, run);
    await appendFrames(plan, size, run);
    run.reportProgress({
      state: 'encoding',
      fileProgress: 1,
      size,
      remainingSec: null,
    });
    await callEncoder(() => videoEncoder.finish(), run.signal);
    return { path, size };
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
