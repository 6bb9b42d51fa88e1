import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { updateFrame } from '../../../edits/frame';
import {
  changePlacement,
  type PlacementChange,
} from '../../../edits/framePlacement';
import { useServices } from '../../../providers/servicesContext';
import type { WheelInput } from '../../../services/desktopInput';
import type { Rect } from '../../../utils/geometry';
import { addVector } from '../../../utils/vector';
import { useEditor } from '../editorContext';
import { useStage } from '../stage/stageContext';
import { applyWheelInput, FIT_VIEWPORT } from '../stage/viewport';

/** Moves and scales at the rates at which the wheel pans and zooms the view. */
function measureWheelChange(input: WheelInput, fitRect: Rect): PlacementChange {
  const { position, delta, isZoom } = input;
  return {
    start: position,
    end: isZoom ? position : addVector(position, delta, -1),
    scaleFactor: applyWheelInput(FIT_VIEWPORT, fitRect, input).zoom,
    rotation: 0,
  };
}

/** Returns a ref for the view over which the wheel reframes. Consecutive events are one undo step. */
export function useReframeWheel() {
  const { desktopInput } = useServices();
  const { applyEdit } = useEditor();
  const { fitRect } = useStage();
  const wheelRef = useRef<View>(null);

  useEffect(() => {
    if (!wheelRef.current) {
      return undefined;
    }
    return desktopInput?.subscribeToWheel(wheelRef.current, input => {
      const change = measureWheelChange(input, fitRect);
      applyEdit(
        'Reframe',
        project =>
          updateFrame(project, changePlacement(project.frame, change, fitRect)),
        'reframe wheel',
      );
    });
  }, [desktopInput, applyEdit, fitRect]);

  return wheelRef;
}
