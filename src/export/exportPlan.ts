import type { ColorSpace } from '../color/types';
import type { Project } from '../document/types';
import type { Appearance } from '../edits/counterpart/createCounterpart';
import type { FrameRequest } from '../render/types';
import type { Size } from '../utils/geometry';
import type { ExportFormat } from './formats';

export interface EncodingOptions {
  /** PNG only. */
  colorSpace: ColorSpace;
  /** WebP only. */
  quality: number;
  /** MP4 only. */
  fps: number;
  /** MP4 only. */
  loopCount: number;
  /** MP4 only: a small file, with a poster. */
  isForWeb: boolean;
}

interface ExportOptions extends EncodingOptions {
  format: ExportFormat;
  size: Size;
  /** Tells a design from its counterpart in the file's name. */
  appearance?: Appearance;
}

export const DEFAULT_ENCODING_OPTIONS: EncodingOptions = {
  colorSpace: 'p3',
  quality: 90,
  fps: 30,
  loopCount: 1,
  isForWeb: false,
};

/** The parts of a file's name: `name-appearance-WIDTHxHEIGHT-qualifier`. */
interface NameParts {
  name: string;
  appearance?: Appearance;
  qualifier?: 'srgb' | 'web' | 'poster';
}

export interface StillPlan extends NameParts {
  format: 'png' | 'webp';
  request: FrameRequest;
  quality: number;
}

export interface VideoPlan extends NameParts {
  format: 'mp4';
  /** The first frame, at the requested size. */
  request: FrameRequest;
  fps: number;
  framesPerLoop: number;
  frameCount: number;
  isForWeb: boolean;
}

export type ExportPlan = StillPlan | VideoPlan;

function planVideo(
  project: Project,
  { size, appearance, fps, loopCount, isForWeb }: ExportOptions,
): VideoPlan {
  const framesPerLoop = Math.round(project.motion.durationSec * fps);
  return {
    format: 'mp4',
    name: project.name,
    appearance,
    qualifier: isForWeb ? 'web' : undefined,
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
    isForWeb,
  };
}

/** `timeSec` is the playhead, at which a still is taken. A video starts at 0. */
export function planExport(
  project: Project,
  options: ExportOptions,
  timeSec: number,
): ExportPlan {
  const { format, size, appearance, quality } = options;
  if (format === 'mp4') {
    return planVideo(project, options);
  }
  const colorSpace = format === 'png' ? options.colorSpace : 'srgb';
  return {
    format,
    name: project.name,
    appearance,
    qualifier: format === 'png' && colorSpace === 'srgb' ? 'srgb' : undefined,
    request: { design: project, timeSec, size, colorSpace },
    quality,
  };
}

export function resizePlan(plan: ExportPlan, size: Size): ExportPlan {
  return { ...plan, request: { ...plan.request, size } };
}

export function planPoster(
  { name, appearance, request }: VideoPlan,
  size: Size,
): StillPlan {
  return {
    format: 'webp',
    name,
    appearance,
    qualifier: 'poster',
    request: { ...request, size },
    quality: DEFAULT_ENCODING_OPTIONS.quality,
  };
}

/** Returns what follows the design's name in the file's, such as `-dark-2560x1440`. */
export function getNameSuffix(
  { appearance, qualifier }: NameParts,
  { width, height }: Size,
): string {
  const parts = [appearance, `${width}x${height}`, qualifier];
  return `-${parts.filter(Boolean).join('-')}`;
}

/**
 * Equals `frameIndex / fps` within the loop. When the duration is not a whole
 * number of frames, the remainder is spread over all of them, not left at the seam.
 */
export function getFrameTimeSec(plan: VideoPlan, frameIndex: number): number {
  const { durationSec } = plan.request.design.motion;
  return ((frameIndex % plan.framesPerLoop) * durationSec) / plan.framesPerLoop;
}

export function listFrameRequests(plan: VideoPlan, size: Size): FrameRequest[] {
  return Array.from({ length: plan.frameCount }, (_, frameIndex) => ({
    ...plan.request,
    size,
    timeSec: getFrameTimeSec(plan, frameIndex),
    isPlayback: true,
  }));
}
