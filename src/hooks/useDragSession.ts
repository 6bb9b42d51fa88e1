import { useCallback, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { finishActiveInput, startActiveInput } from './activeInput';

/** Each runs on the JS thread. A drag keeps the callbacks that it started with. */
interface DragCallbacks<Value> {
  /** Called before the drag becomes the active input, so it may change state. */
  onStart?: () => void;
  onChange?: (value: Value) => void;
  /** Called once for each drag, with its last value. */
  onCommit: (value: Value) => void;
}

/**
 * The life cycle of every drag. A drag ends when it is released, when anything
 * calls `finishActiveInput`, when the window is resized or when its component
 * unmounts. It then commits its last value and ignores further updates.
 */
export function useDragSession<Value>(callbacks: DragCallbacks<Value>) {
  const { width, height } = useWindowDimensions();
  // Drags are numbered. Each value has one writing thread, so no write is lost.
  const startedDragId = useSharedValue(0);
  const releasedDragId = useSharedValue(0);
  const committedDragId = useSharedValue(0);
  const changeValue = useRef<(value: Value) => void>(null);
  const isMounted = useRef(false);

  const interrupt = useCallback(() => {
    if (changeValue.current) {
      finishActiveInput();
    }
  }, []);

  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      interrupt();
    };
  }, [interrupt, width, height]);

  const handleUpdate = (value: Value) => changeValue.current?.(value);
  const handleStart = (dragId: number, initialValue: Value) => {
    let lastValue = initialValue;
    finishActiveInput();
    callbacks.onStart?.();
    startActiveInput(() => {
      changeValue.current = null;
      committedDragId.set(dragId);
      callbacks.onCommit(lastValue);
    });
    changeValue.current = value => {
      lastValue = value;
      callbacks.onChange?.(value);
    };
    handleUpdate(initialValue);
    if (!isMounted.current) {
      // The component unmounted while this call was queued, so no release follows.
      interrupt();
    }
  };

  const isActive = () => {
    'worklet';
    const endedDragId = Math.max(releasedDragId.get(), committedDragId.get());
    return startedDragId.get() > endedDragId;
  };

  return {
    /** For the JS thread: true from the start of a drag until its commit. */
    isUncommitted: () => changeValue.current !== null,
    /** Ends the drag from the JS thread, as when its control changes size. */
    interrupt,
    startDrag: (value: Value) => {
      'worklet';
      startedDragId.set(startedDragId.get() + 1);
      scheduleOnRN(handleStart, startedDragId.get(), value);
    },
    /** Returns false, and discards `value`, when no drag is active. */
    updateDrag: (value: Value) => {
      'worklet';
      if (!isActive()) {
        return false;
      }
      scheduleOnRN(handleUpdate, value);
      return true;
    },
    releaseDrag: () => {
      'worklet';
      if (isActive()) {
        releasedDragId.set(startedDragId.get());
        scheduleOnRN(interrupt);
      }
    },
  };
}
