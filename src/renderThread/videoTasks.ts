import type { FrameRequest } from '../render/types';
import { VIDEO_DEBAND_NOISE } from './deband/debandNoise';
import { paintDebandedPixels } from './deband/paintDebanded';
import type { RenderContext } from './renderContext';

export function paintVideoFrame(
  context: RenderContext,
  request: FrameRequest,
): void {
  'worklet';
  context.videoFrame = paintDebandedPixels(
    context,
    request,
    VIDEO_DEBAND_NOISE,
  );
}

export function appendVideoFrame({
  platform,
  videoFrame,
}: RenderContext): void | Promise<void> {
  'worklet';
  if (!videoFrame) {
    throw new Error('appendVideoFrame was called before paintVideoFrame');
  }
  return platform.appendVideoFrame(videoFrame);
}
