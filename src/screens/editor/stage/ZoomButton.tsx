import { useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from '../../../theme/tokens';
import { StageButton } from './StageButton';
import { FIT_VIEWPORT, isFitViewport, type Viewport } from './viewport';

/** Shows the zoom while the artwork is zoomed or panned, and returns it to fit. */
export function ZoomButton({ viewport }: { viewport: SharedValue<Viewport> }) {
  const [readout, setReadout] = useState<string | null>(null);

  useAnimatedReaction(
    () =>
      isFitViewport(viewport.get())
        ? null
        : `${viewport.get().zoom.toFixed(1)}×`,
    (text, previousText) => {
      if (text !== previousText) {
        scheduleOnRN(setReadout, text);
      }
    },
  );

  const zoomToFit = () =>
    viewport.set(
      withTiming(FIT_VIEWPORT, {
        duration: DURATION_MS.enter,
        easing: Easing.out(Easing.cubic),
      }),
    );

  return (
    readout !== null && (
      <StageButton
        icon="scan-outline"
        label="Zoom to fit"
        readout={readout}
        corner="left"
        onPress={zoomToFit}
      />
    )
  );
}
