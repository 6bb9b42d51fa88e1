import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { finishActiveInput } from '../../../hooks/activeInput';
import { useServices } from '../../../providers/servicesContext';
import type { Position, Rect } from '../../../utils/geometry';
import { measurePinch } from './pointerMath';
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
  const previousSpan = useSharedValue<number | null>(null);

  const zoomAbout = (focalPoint: Position, factor: number) => {
    'worklet';
    viewport.set(zoomViewport(viewport.get(), fitRect, focalPoint, factor));
  };

  // The recogniser's scale omits the start of a pinch, so fingers are measured
  // directly. A tablet's trackpad reports the scale alone.
  const pinch = usePinchGesture({
    onTouchesDown: event =>
      previousSpan.set(measurePinch(event.allTouches)?.span ?? null),
    onTouchesUp: () => previousSpan.set(null),
    onTouchesMove: event => {
      const fingers = measurePinch(event.allTouches);
      const span = previousSpan.get();
      previousSpan.set(fingers?.span ?? null);
      if (fingers && span !== null) {
        zoomAbout(fingers.center, fingers.span / span);
      }
    },
    onUpdate: ({ numberOfPointers, focalX, focalY, scaleChange }) => {
      if (numberOfPointers < 2) {
        zoomAbout({ x: focalX, y: focalY }, scaleChange);
      }
    },
  });

  const pan = usePanGesture({
    minPointers: 2,
    minDistance: 1,
    averageTouches: true,
    enableTrackpadTwoFingerGesture: desktopInput === null,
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
    return desktopInput?.subscribeToWheel(wheelRef.current, input => {
      finishActiveInput();
      viewport.set(applyWheelInput(viewport.get(), fitRect, input));
    });
  }, [desktopInput, viewport, fitRect]);

  return { pinch, pan, wheelRef };
}
