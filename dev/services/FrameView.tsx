import { useLayoutEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import {
  paintLiveFrame,
  type FrameTimer,
} from '../../src/render/paintLiveFrame';
import { createPainter, disposePainter } from '../../src/render/painter';
import type {
  FrameViewProps,
  ViewFrame,
} from '../../src/services/platformViews';
import { waitForGpu } from '../waitForGpu';
import { createWebGlTarget } from '../webGlTarget';

/** Creates a canvas element in `container`, and the functions that draw on and remove it. */
function createCanvasPresenter(
  container: HTMLElement,
  onContextLost: () => void,
) {
  const canvas = container.appendChild(document.createElement('canvas'));
  canvas.style.cssText = 'position: absolute; border-radius: inherit';
  canvas.addEventListener('webglcontextlost', onContextLost);
  const target = createWebGlTarget(canvas);
  const painter = createPainter(target.createSurface);
  const colorSpace = matchMedia('(color-gamut: p3)').matches ? 'p3' : 'srgb';
  const webGl = canvas.getContext('webgl2') as WebGL2RenderingContext;
  webGl.drawingBufferColorSpace = colorSpace === 'p3' ? 'display-p3' : 'srgb';

  return {
    presentFrame(frame: ViewFrame | null, timer: FrameTimer) {
      canvas.hidden = frame === null;
      if (!frame || webGl.isContextLost()) {
        return;
      }
      const { x, y, width, height } = frame.destination;
      Object.assign(canvas.style, {
        left: `${x}px`,
        top: `${y}px`,
        width: `${width}px`,
        height: `${height}px`,
      });
      const surface = target.getCanvasSurface(frame.request.region);
      const finishDraws = () => {
        surface.flush();
        waitForGpu(webGl);
      };
      paintLiveFrame(
        painter,
        { canvas: surface.getCanvas(), finishDraws },
        { ...frame.request, colorSpace },
        timer,
      );
      surface.flush();
    },

    dispose() {
      canvas.removeEventListener('webglcontextlost', onContextLost);
      disposePainter(painter);
      target.dispose();
      canvas.remove();
    },
  };
}

export function FrameView({ frame, timer, cornerRadius }: FrameViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const presenterRef = useRef<ReturnType<typeof createCanvasPresenter>>(null);
  // Skia's objects do not survive a lost context, so each loss replaces the presenter.
  const [contextLossCount, setContextLossCount] = useState(0);

  useLayoutEffect(() => {
    const presenter =
      containerRef.current &&
      createCanvasPresenter(containerRef.current, () =>
        setContextLossCount(contextLossCount + 1),
      );
    presenterRef.current = presenter;
    return () => {
      presenterRef.current = null;
      presenter?.dispose();
    };
  }, [contextLossCount]);

  useAnimatedReaction(
    () => frame.get(),
    viewFrame => presenterRef.current?.presentFrame(viewFrame, timer),
    [frame, timer, contextLossCount],
  );

  return (
    <div
      ref={containerRef}
      style={{
        position: 'absolute',
        inset: 0,
        borderRadius: cornerRadius,
        pointerEvents: 'none',
      }}
    />
  );
}
