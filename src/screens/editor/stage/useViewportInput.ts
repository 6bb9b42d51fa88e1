import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useServices } from '../../../providers/servicesContext';
import type { Rect } from '../../../utils/geometry';
import {
  applyWheelInput,
  panViewport,
  zoomViewport,
  type Viewport,
} from './viewport';

/** Drives `viewport` from a pinch, a two-finger drag, and the wheel over `wheelRef`'s view. */
export function useViewportInput(
  viewport: SharedValue<Viewport>,
  fitRect: Rect,
) {
  const { desktopInput } = useServices();

  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      const focalPoint = { x: focalX, y: focalY };
      viewport.set(
        zoomViewport(viewport.get(), fitRect, focalPoint, scaleChange),
      );
    },
  });

  const pan = usePanGesture({
    minPointers: 2,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const delta = { x: changeX, y: changeY };
      viewport.set(panViewport(viewport.get(), fitRect, delta));
    },
  });

  const wheelRef = useRef<View>(null);
  useEffect(() => {
    if (!wheelRef.current) {
      return undefined;
    }
    return desktopInput?.subscribeToWheel(wheelRef.current, input =>
      viewport.set(applyWheelInput(viewport.get(), fitRect, input)),
    );
  }, [desktopInput, viewport, fitRect]);

  return { pinch, pan, wheelRef };
}
