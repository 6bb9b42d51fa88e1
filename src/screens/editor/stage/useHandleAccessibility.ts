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

/** A further screen-reader action, for what a pointer does with a double tap. */
export interface HandleAction {
  label: string;
  onPress: () => void;
}

interface KeyEvent {
  nativeEvent: { key: string; shiftKey: boolean };
}

/** Returns the view props that select and move a handle from a screen reader or a keyboard. */
export function useHandleAccessibility<Target extends HandleTarget>(
  { label, moveTarget, onSelect }: HandleBehavior<Target>,
  getTarget: () => Target | undefined,
  extraAction?: HandleAction,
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
      ...(extraAction ? [{ name: 'extra', label: extraAction.label }] : []),
    ],
    onAccessibilityAction: ({
      nativeEvent: { actionName },
    }: AccessibilityActionEvent) => {
      if (actionName === 'activate') {
        selectTarget();
      } else if (actionName === 'extra') {
        extraAction?.onPress();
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
