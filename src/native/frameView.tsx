import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import { memo, useEffect, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { isUIRuntime, scheduleOnUI } from 'react-native-worklets';
import type { ColorSpace } from '../color/types';
import { paintLiveFrame, type FrameTimer } from '../render/paintLiveFrame';
import { createPainter, disposePainter, type Painter } from '../render/painter';
import {
  acquireSurface,
  disposeSurfaces,
  type SurfacePool,
} from '../render/surfacePool';
import type { FrameViewProps, ViewFrame } from '../services/platformViews';
import type { Rect } from '../utils/geometry';
import { createSurfaceFactory } from './surfaceFactory';

const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };
const LINEAR_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface PaintedFrame {
  image: SkImage;
  destination: Rect;
}

/** GPU objects, which exist on the UI runtime only. */
interface ViewResources {
  painter?: Painter;
  /** Holds the one surface that frames are painted on. */
  targetPool?: SurfacePool;
  paintedFrame?: PaintedFrame;
}

function paintViewFrame(
  resources: ViewResources,
  { request, destination }: ViewFrame,
  colorSpace: ColorSpace,
  timer: FrameTimer,
): void {
  'worklet';
  const createSurface = createSurfaceFactory(colorSpace);
  resources.painter ??= createPainter(createSurface);
  resources.targetPool ??= { createSurface, surfaces: [] };
  const { width, height } = request.region;
  const { surface, canvas } = acquireSurface(
    resources.targetPool,
    { width, height },
    [],
  );
  paintLiveFrame(
    resources.painter,
    { canvas, finishDraws: () => surface.flush(true) },
    { ...request, colorSpace },
    timer,
  );
  // The Canvas component holds its own reference to the image that is on screen.
  resources.paintedFrame?.image.dispose();
  resources.paintedFrame = {
    image: surface.makeImageSnapshot({ x: 0, y: 0, width, height }),
    destination,
  };
  surface.flush();
}

function releaseResources(resources: ViewResources): void {
  'worklet';
  if (resources.painter && resources.targetPool) {
    disposePainter(resources.painter);
    disposeSurfaces(resources.targetPool);
  }
  resources.paintedFrame?.image.dispose();
  resources.paintedFrame = undefined;
}

/** `colorSpace` must be that of the display: Skia converts nothing on the way to it. */
export function createFrameView(
  colorSpace: ColorSpace,
): ComponentType<FrameViewProps> {
  return memo(function FrameView({
    frame,
    timer,
    cornerRadius,
  }: FrameViewProps) {
    const resources = useSharedValue<ViewResources>({});
    // Unlike a reaction, a derived value is ordered before the canvas's update in the same frame.
    const paintedFrame = useDerivedValue(() => {
      // Reanimated computes the initial value on the JS thread, which has another GPU context.
      if (!isUIRuntime()) {
        return undefined;
      }
      // A null frame keeps the last image, because a paused Android activity is still visible.
      const viewFrame = frame.get();
      if (viewFrame) {
        paintViewFrame(resources.get(), viewFrame, colorSpace, timer);
      }
      return resources.get().paintedFrame;
    });
    const image = useDerivedValue(() => paintedFrame.get()?.image ?? null);
    const destination = useDerivedValue(
      () => paintedFrame.get()?.destination ?? EMPTY_RECT,
    );
    const clip = useDerivedValue(() => ({
      rect: destination.get(),
      rx: cornerRadius,
      ry: cornerRadius,
    }));

    useEffect(
      () => () => scheduleOnUI(() => releaseResources(resources.get())),
      [resources],
    );

    return (
      <Canvas
        colorSpace={colorSpace}
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
      >
        <Group clip={clip}>
          <Image
            image={image}
            rect={destination}
            fit="fill"
            sampling={LINEAR_SAMPLING}
          />
        </Group>
      </Canvas>
    );
  });
}
