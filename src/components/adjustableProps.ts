import type { AccessibilityActionEvent } from 'react-native';
import { clamp, type NumberRange } from '../utils/math';

const MAX_ADJUSTMENTS_PER_RANGE = 25;

const KEY_DIRECTIONS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

/** Rounds `value` to a multiple of `step` inside `range`. */
export function snapToStep(
  value: number,
  range: NumberRange,
  step: number,
): number {
  'worklet';
  const snapped = Number((Math.round(value / step) * step).toFixed(6));
  return clamp(snapped, range.min, range.max);
}

interface AdjustableOptions {
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  step: number;
  onAdjust: (value: number) => void;
}

/** Returns the view props that make a control a slider for screen readers and keyboards. */
export function getAdjustableProps({
  label,
  value,
  valueText,
  range,
  step,
  onAdjust,
}: AdjustableOptions) {
  const increment = Math.max(
    step,
    (range.max - range.min) / MAX_ADJUSTMENTS_PER_RANGE,
  );
  const adjustValue = (direction: number) =>
    onAdjust(snapToStep(value + direction * increment, range, step));

  return {
    accessible: true,
    tabIndex: 0 as const,
    // iOS derives no adjustable trait from `role="slider"`.
    accessibilityRole: 'adjustable' as const,
    'aria-label': label,
    // Android reads these three as integers, so they count steps.
    'aria-valuemin': Math.round(range.min / step),
    'aria-valuemax': Math.round(range.max / step),
    'aria-valuenow': Math.round(value / step),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event: AccessibilityActionEvent) =>
      adjustValue(event.nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown: (event: {
      nativeEvent: { key: string };
      preventDefault(): void;
    }) => {
      const direction = KEY_DIRECTIONS[event.nativeEvent.key];
      if (direction !== undefined) {
        event.preventDefault();
        adjustValue(direction);
      }
    },
  };
}
