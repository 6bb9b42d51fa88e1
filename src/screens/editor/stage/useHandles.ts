import {
  useHoverGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { useEditor } from '../editorContext';
import type { HandleBehavior, HandleTarget } from './handleBehavior';
import { useStage } from './stageContext';
import { useHandleDrag } from './useHandleDrag';
import { useHandleTap } from './useHandleTap';

export interface Handles<Target extends HandleTarget> {
  behavior: Omit<HandleBehavior<Target>, 'findTarget'>;
  /** Drags, taps and hovers over the handles. Give it to a `ZoomableSurface`. */
  gesture: ComposedGesture;
  grabbedId: DerivedValue<string | null>;
  /** The target under a hovering stylus or mouse. */
  hoveredId: DerivedValue<string | null>;
}

/** Creates the gestures of a tool's handles, and the state that each `StageHandle` shows. */
export function useHandles<Target extends HandleTarget>(
  behavior: HandleBehavior<Target>,
): Handles<Target> {
  const { findTarget } = behavior;
  const { liveProject } = useEditor();
  const { mapping } = useStage();
  const hoveredId = useSharedValue<string | null>(null);

  const drag = useHandleDrag(behavior);
  const tap = useHandleTap(behavior);
  const hover = useHoverGesture({
    onUpdate: pointer => {
      const target = findTarget(liveProject.get(), pointer, mapping.get());
      hoveredId.set(target?.id ?? null);
    },
    onFinalize: () => hoveredId.set(null),
  });
  const gesture = useSimultaneousGestures(drag.gesture, hover, tap);

  return { behavior, gesture, grabbedId: drag.grabbedId, hoveredId };
}
