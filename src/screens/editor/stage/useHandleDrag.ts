import { usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import type { Project } from '../../../document/types';
import { useHaptics } from '../../../hooks/useHaptics';
import type { Position } from '../../../utils/geometry';
import { useEditor } from '../editorContext';
import type { HandleBehavior, HandleTarget } from './handleBehavior';
import { useStage } from './stageContext';
import {
  toCompositionPosition,
  toStagePosition,
  type StageMapping,
} from './stageMapping';
import { useProjectDrag } from './useProjectDrag';

/** A touch that moves less than this selects a handle without moving it. */
const DRAG_THRESHOLD = 4;
/** How far the first finger of a pinch may slide before the second one lands. */
const PINCH_START_TOLERANCE = 12;

interface Grab<Target> {
  target: Target;
  mapping: StageMapping;
  /** In window coordinates, which a change of the stage's layout does not shift. */
  pointerOrigin: Position;
  pointerOffset: Position;
}

interface HandleMove<Target> {
  target: Target;
  /** Null for a cancelled move. */
  position: Position | null;
}

/** The target moves as far as the pointer has, so an off-centre grab causes no jump. */
function getMove<Target extends HandleTarget>({
  target,
  mapping,
  pointerOffset,
}: Grab<Target>): HandleMove<Target> {
  'worklet';
  const { x, y } = toStagePosition(target, mapping);
  const moved = { x: x + pointerOffset.x, y: y + pointerOffset.y };
  return { target, position: toCompositionPosition(moved, mapping) };
}

/** Moves the target under one finger. A second finger ends the drag. */
export function useHandleDrag<Target extends HandleTarget>({
  label,
  findTarget,
  moveTarget,
  onSelect,
}: HandleBehavior<Target>) {
  const { liveProject } = useEditor();
  const { mapping } = useStage();
  const playHaptic = useHaptics();
  const grab = useSharedValue<Grab<Target> | null>(null);
  const grabbedId = useDerivedValue(() => grab.get()?.target.id ?? null);

  const { startDrag, updateDrag, releaseDrag } = useProjectDrag({
    label,
    applyDrag: (project: Project, { target, position }: HandleMove<Target>) => {
      'worklet';
      return position ? moveTarget(project, target, position) : project;
    },
    onStart: () => playHaptic('grab'),
    onCommit: ({ target, position }) => position && onSelect?.(target),
  });

  const releaseGrab = () => {
    'worklet';
    grab.set(null);
    releaseDrag();
  };
  const yieldToPinch = ({ target, pointerOffset: { x, y } }: Grab<Target>) => {
    'worklet';
    if (Math.hypot(x, y) < PINCH_START_TOLERANCE) {
      updateDrag({ target, position: null });
    }
    releaseGrab();
  };
  const trackPointer = (
    { absoluteX, absoluteY }: { absoluteX: number; absoluteY: number },
    reportMove: (move: HandleMove<Target>) => void,
  ) => {
    'worklet';
    const previousGrab = grab.get();
    if (previousGrab) {
      const { x, y } = previousGrab.pointerOrigin;
      const pointerOffset = { x: absoluteX - x, y: absoluteY - y };
      const nextGrab = { ...previousGrab, pointerOffset };
      grab.set(nextGrab);
      reportMove(getMove(nextGrab));
    }
  };

  const gesture = usePanGesture({
    minDistance: DRAG_THRESHOLD,
    onTouchesDown: ({ numberOfTouches, changedTouches: [touch] }) => {
      const currentGrab = grab.get();
      if (numberOfTouches === 1 && touch) {
        const target = findTarget(liveProject.get(), touch, mapping.get());
        grab.set(
          target && {
            target,
            mapping: mapping.get(),
            pointerOrigin: { x: touch.absoluteX, y: touch.absoluteY },
            pointerOffset: { x: 0, y: 0 },
          },
        );
      } else if (currentGrab) {
        yieldToPinch(currentGrab);
      }
    },
    onActivate: event => trackPointer(event, startDrag),
    onUpdate: event => trackPointer(event, updateDrag),
    onFinalize: releaseGrab,
  });

  return { gesture, grabbedId };
}
