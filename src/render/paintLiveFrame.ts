import type { SkCanvas } from '@shopify/react-native-skia';
import { discardOutputs, paintPlan, type Painter } from './painter';
import { planLiveFrame } from './planLiveFrame';
import type { FrameRequest } from './types';

/** Both are worklets. */
export interface FrameTimer {
  /** Returns whether to time the next frame, which blocks its thread until the GPU is done. */
  isEnabled(): boolean;
  recordTime(paintMs: number): void;
}

interface TimedTarget {
  canvas: SkCanvas;
  /** Submits the queued draws, and returns when the GPU has run them. */
  finishDraws(): void;
}

/** As `paintFrame`, for a canvas on screen. An enabled `timer` gets the time of the frame's draws, unless they compile a shader. */
export function paintLiveFrame(
  painter: Painter,
  { canvas, finishDraws }: TimedTarget,
  request: FrameRequest,
  timer: FrameTimer,
): void {
  'worklet';
  const plan = planLiveFrame(request, painter);
  if (!timer.isEnabled()) {
    paintPlan(painter, canvas, plan);
    return;
  }
  // Outside playback, the time must predict that of a drag, which reuses no output.
  if (!request.isPlayback) {
    discardOutputs(painter);
  }
  const knownKeys = new Set(painter.programs.keys());
  finishDraws();
  const startTime = Date.now();
  paintPlan(painter, canvas, plan);
  if ([...painter.programs.keys()].every(key => knownKeys.has(key))) {
    finishDraws();
    timer.recordTime(Date.now() - startTime);
  }
}
