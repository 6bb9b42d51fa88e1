import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { formatViewColor } from '../color/viewColor';
import type { FrameRequest, SurfaceFactory } from './types';

// SCAFFOLD(render)
export interface Painter {
  createSurface: SurfaceFactory;
}

/** Creates the compiled shaders and working surfaces for one GPU context. */
export function createPainter(createSurface: SurfaceFactory): Painter {
  'worklet';
  return { createSurface };
}

/** Replaces the pixels of `canvas` from (0, 0) with the requested region. */
export function paintFrame(
  painter: Painter,
  canvas: SkCanvas,
  request: FrameRequest,
): void {
  'worklet';
  void painter;
  const { points, backgroundColor } = request.design;
  canvas.clear(
    Skia.Color(formatViewColor(points[0]?.color ?? backgroundColor)),
  );
}

export function disposePainter(painter: Painter): void {
  'worklet';
  void painter;
}
