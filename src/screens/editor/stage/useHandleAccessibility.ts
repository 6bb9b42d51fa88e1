import type { AccessibilityActionEvent } from 'react-native';
import type { Position } from '../../../utils/geometry';
import { useEditor } from '../editorContext';
import type { HandleBehavior, HandleTarget } from './handleBehavior';
import {
  getActionOffset,
  getArrowKeyOffset,
  NUDGE_ACTIONS,
  nudgePosition,
} from './nudge';

interface KeyEvent {
  nativeEvent: { key: string; shiftKey: boolean };
}

/** Returns the view props that select and move a handle from a screen reader or a keyboard. */
export function useHandleAccessibility<Target extends HandleTarget>(
  {
    label,
    moveTarget,
    onSelect,
    onDoubleTap,
  }: Omit<HandleBehavior<Target>, 'findTarget'>,
  getTarget: () => Target | undefined,
  doubleTapLabel?: string,
) {
  const { applyEdit } = useEditor();

  const selectTarget = () => onSelect?.(getTarget() ?? null);
  const nudgeTarget = (offset: Position | null) => {
    const target = getTarget();
    if (target && offset) {
      applyEdit(
        label,
        project =>
          moveTarget(project, target, nudgePosition(project, target, offset)),
        `nudge ${target.id}`,
      );
    }
  };

  return {
    accessible: true,
    tabIndex: 0 as const,
    accessibilityActions: [
      { name: 'activate' },
      ...NUDGE_ACTIONS,
      ...(doubleTapLabel ? [{ name: 'doubleTap', label: doubleTapLabel }] : []),
    ],
    onAccessibilityAction: ({
      nativeEvent: { actionName },
    }: AccessibilityActionEvent) => {
      const target = getTarget();
      if (actionName === 'activate') {
        selectTarget();
      } else if (actionName === 'doubleTap' && target) {
        onDoubleTap?.(target, target);
      } else {
        nudgeTarget(getActionOffset(actionName));
      }
    },
    onKeyDown: ({ nativeEvent: { key, shiftKey } }: KeyEvent) => {
      if (key === 'Enter' || key === ' ') {
        selectTarget();
      } else {
        nudgeTarget(getArrowKeyOffset(key, shiftKey));
      }
    },
  };
}
