import type { Project } from '../document/types';
import type { FrameRequest } from '../render/types';
import type { Size } from '../utils/geometry';
import type { ExportFormat } from './formats';

export interface EncodingOptions {
  /** WebP only. */
  quality: number;
  /** MP4 only. */
  fps: number;
  /** MP4 only. */
  loopCount: number;
}

interface ExportOptions extends EncodingOptions {
  format: ExportFormat;
  size: Size;
}

export const DEFAULT_ENCODING_OPTIONS: EncodingOptions = {
  quality: 90,
  fps: 30,
  loopCount: 1,
};

export interface StillPlan {
  format: 'png' | 'webp';
  name: string;
  request: FrameRequest;
  quality: number;
}

export interface VideoPlan {
  format: 'mp4';
  name: string;
  /** The first frame, at the requested size. */
  request: FrameRequest;
  fps: number;
  framesPerLoop: number;
  frameCount: number;
}

export type ExportPlan = StillPlan | VideoPlan;

/** `timeSec` is the playhead, at which a still is taken. A video starts at 0. */
export function planExport(
  project: Project,
  { format, size, quality, fps, loopCount }: ExportOptions,
  timeSec: number,
): ExportPlan {
  const { name } = project;
  if (format === 'mp4') {
    const framesPerLoop = Math.round(project.motion.durationSec * fps);
    return {
      format,
      name,
      request: {
        design: project,
        timeSec: 0,
        size,
        colorSpace: 'srgb',
        flattenAlpha: true,
      },
      fps,
      framesPerLoop,
      frameCount: framesPerLoop * loopCount,
    };
  }
  const colorSpace = format === 'png' ? 'p3' : 'srgb';
  return {
    format,
    name,
    request: { design: project, timeSec, size, colorSpace },
    quality,
  };
}

/**
 * Equals `frameIndex / fps` within the loop. When the duration is not a whole
 * number of frames, the remainder is spread over all of them, not left at the seam.
 */
export function getFrameTimeSec(plan: VideoPlan, frameIndex: number): number {
  const { durationSec } = plan.request.design.motion;
  return ((frameIndex % plan.framesPerLoop) * durationSec) / plan.framesPerLoop;
}
