import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import { collectGarbage } from '../utils/collectGarbage';
import type { Size } from '../utils/geometry';
import type { SurfaceFactory } from './types';

/** Surfaces grow in steps of this many pixels, so that a pinch seldom reallocates. */
const SIZE_STEP = 128;

export interface PooledSurface extends Size {
  surface: SkSurface;
  /** The surface's only canvas. No running function may have read it when the surface is released. */
  canvas: SkCanvas;
}

export interface SurfacePool {
  createSurface: SurfaceFactory;
  surfaces: PooledSurface[];
}

function roundUpToStep(length: number): number {
  'worklet';
  return Math.ceil(length / SIZE_STEP) * SIZE_STEP;
}

/**
 * On phones a canvas retains its surface and has no `dispose`. If it held the
 * last reference, Hermes's collector thread would free the GPU surface, which
 * corrupts the GPU context. The canvases are therefore collected first.
 */
function releaseSurfaces(released: Partial<PooledSurface>[]): void {
  'worklet';
  if (released.length === 0) {
    return;
  }
  released.forEach(pooled => delete pooled.canvas);
  collectGarbage();
  released.forEach(pooled => pooled.surface?.dispose());
}

/**
 * Returns the smallest surface of at least `size` that is not in `busySurfaces`.
 * The largest idle surface is enlarged in preference to adding one, so the pool
 * never holds more surfaces than are in use at once.
 */
export function acquireSurface(
  pool: SurfacePool,
  size: Size,
  busySurfaces: PooledSurface[],
): PooledSurface {
  'worklet';
  const idleSurfaces = pool.surfaces
    .filter(pooled => !busySurfaces.includes(pooled))
    .sort(
      (first, second) =>
        first.width * first.height - second.width * second.height,
    );
  const fitting = idleSurfaces.find(
    pooled => pooled.width >= size.width && pooled.height >= size.height,
  );
  if (fitting) {
    return fitting;
  }

  const replaced = idleSurfaces[idleSurfaces.length - 1];
  if (replaced) {
    releaseSurfaces(pool.surfaces.splice(pool.surfaces.indexOf(replaced), 1));
  }
  const width = Math.max(roundUpToStep(size.width), replaced?.width ?? 0);
  const height = Math.max(roundUpToStep(size.height), replaced?.height ?? 0);
  const surface = pool.createSurface(width, height);
  const created = { surface, canvas: surface.getCanvas(), width, height };
  pool.surfaces.push(created);
  return created;
}

export function disposeSurfaces(pool: SurfacePool): void {
  'worklet';
  releaseSurfaces(pool.surfaces.splice(0));
}
