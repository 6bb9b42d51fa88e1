import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import { memo, useEffect, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { ColorSpace } from '../document/types';
import {
  createPainter,
  disposePainter,
  paintFrame,
  type Painter,
} from '../render/painter';
import type { FrameRequest } from '../render/types';
import type { FrameViewProps } from '../services/platformViews';
import { isAppInForeground, subscribeToAppState } from '../utils/appState';
import type { Rect } from '../utils/geometry';
import { createSurfaceFactory } from './surfaceFactory';

const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };
const LINEAR_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };
/** The target grows in steps of this many pixels, so that a pinch seldom reallocates it. */
const TARGET_SIZE_STEP = 256;

/** GPU objects, which exist on the UI runtime only. */
interface ViewResources {
  painter: Painter;
  target: SkSurface | null;
}

function paintImage(
  resources: ViewResources,
  request: FrameRequest & { region: Rect },
): SkImage {
  'worklet';
  const { width, height } = request.region;
  if (
    !resources.target ||
    resources.target.width() < width ||
    resources.target.height() < height
  ) {
    const target = createSurfaceFactory(request.colorSpace)(
      Math.ceil(width / TARGET_SIZE_STEP) * TARGET_SIZE_STEP,
      Math.ceil(height / TARGET_SIZE_STEP) * TARGET_SIZE_STEP,
    );
    resources.target?.dispose();
    resources.target = target;
  }
  paintFrame(resources.painter, resources.target.getCanvas(), request);
  const image = resources.target.makeImageSnapshot({
    x: 0,
    y: 0,
    width,
    height,
  });
  resources.target.flush();
  return image;
}

function useForegroundValue() {
  const isInForeground = useSharedValue(isAppInForeground());
  useEffect(
    () => subscribeToAppState(() => isInForeground.set(isAppInForeground())),
    [isInForeground],
  );
  return isInForeground;
}

/** `colorSpace` must be that of the display: Skia converts nothing on the way to it. */
export function createFrameView(
  colorSpace: ColorSpace,
): ComponentType<FrameViewProps> {
  return memo(function FrameView({ frame, cornerRadius }: FrameViewProps) {
    const resources = useSharedValue<ViewResources | null>(null);
    const image = useSharedValue<SkImage | null>(null);
    const destination = useSharedValue(EMPTY_RECT);
    const clip = useDerivedValue(() => ({
      rect: destination.get(),
      rx: cornerRadius,
      ry: cornerRadius,
    }));

    const isInForeground = useForegroundValue();

    useAnimatedReaction(
      () => ({ viewFrame: frame.get(), canPaint: isInForeground.get() }),
      ({ viewFrame, canPaint }) => {
        // iOS discards GPU work in the background, where it also resizes iPad windows.
        if (!canPaint) {
          return;
        }
        const current = resources.get() ?? {
          painter: createPainter(createSurfaceFactory(colorSpace)),
          target: null,
        };
        resources.set(current);
        const previousImage = image.get();
        image.set(
          viewFrame &&
            paintImage(current, { ...viewFrame.request, colorSpace }),
        );
        destination.set(viewFrame?.destination ?? EMPTY_RECT);
        previousImage?.dispose();
      },
    );

    useEffect(
      () => () =>
        scheduleOnUI(() => {
          image.get()?.dispose();
          image.set(null);
          const current = resources.get();
          if (current) {
            disposePainter(current.painter);
            current.target?.dispose();
            resources.set(null);
          }
        }),
      [image, resources],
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
