import type { SkSurface } from '@shopify/react-native-skia';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type { Surface } from 'canvaskit-wasm';
import type { SurfaceFactory } from '../src/render/types';
import type { Size } from '../src/utils/geometry';

/**
 * One WebGL context with its visible surface and its working surfaces. Skia's
 * own `MakeOffscreen` opens a context per surface, and textures cannot cross
 * contexts, so the surfaces are made with CanvasKit and wrapped here.
 */
export interface WebGlTarget {
  createSurface: SurfaceFactory;
  /** Returns the canvas element's own surface, resized to `size`. */
  getCanvasSurface(size: Size): SkSurface;
  dispose(): void;
}

function wrapSurface(
  surface: Surface | null,
  { width, height }: Size,
): SkSurface {
  if (!surface) {
    throw new RangeError(`Surface allocation failed for ${width}x${height}`);
  }
  return new JsiSkSurface(CanvasKit, surface) as unknown as SkSurface;
}

export function createWebGlTarget(
  canvas: HTMLCanvasElement | OffscreenCanvas,
): WebGlTarget {
  const handle = CanvasKit.GetWebGLContext(canvas as HTMLCanvasElement, {
    antialias: 0,
    depth: 0,
    stencil: 0,
  });
  const context = CanvasKit.MakeWebGLContext(handle);
  if (!context) {
    throw new Error('WebGL context creation failed');
  }
  let canvasSurface: SkSurface | null = null;

  return {
    createSurface: (width, height) =>
      wrapSurface(CanvasKit.MakeRenderTarget(context, width, height), {
        width,
        height,
      }),

    getCanvasSurface(size) {
      if (
        !canvasSurface ||
        canvas.width !== size.width ||
        canvas.height !== size.height
      ) {
        canvasSurface?.dispose();
        // The allocation below throws on a lost context, and a second `dispose` would too.
        canvasSurface = null;
        canvas.width = size.width;
        canvas.height = size.height;
        canvasSurface = wrapSurface(
          CanvasKit.MakeOnScreenGLSurface(
            context,
            size.width,
            size.height,
            CanvasKit.ColorSpace.SRGB,
          ),
          size,
        );
      }
      return canvasSurface;
    },

    dispose() {
      canvasSurface?.dispose();
      context.releaseResourcesAndAbandonContext();
      context.delete();
      CanvasKit.deleteContext(handle);
      // Browsers cap live contexts, and free one only when it is lost or collected.
      const webGl = canvas.getContext('webgl2') as WebGL2RenderingContext;
      webGl.getExtension('WEBGL_lose_context')?.loseContext();
    },
  };
}
