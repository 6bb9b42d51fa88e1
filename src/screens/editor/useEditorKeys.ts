import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { movePoint } from '../../edits/meshPoints';
import { useServices } from '../../providers/servicesContext';
import type { KeyPress } from '../../services/desktopInput';
import { useEditor, type Editor } from './editorContext';
import { arePointsVisible, getSelectedPoint } from './editorStore';
import { useFoldActions } from './mesh/folds/useFoldActions';
import { usePointActions } from './mesh/points/usePointActions';
import { togglePlayback } from './motion/togglePlayback';
import { getArrowKeyOffset, nudgePosition } from './stage/nudge';

const DELETE_KEYS = ['Delete', 'Backspace'];

type KeyAction = (() => void) | null;

function findHistoryAction(editor: Editor, press: KeyPress): KeyAction {
  switch (press.key.toLowerCase()) {
    case 'z':
      return press.hasShiftKey ? editor.redo : editor.undo;
    case 'y':
      return editor.redo;
    default:
      return null;
  }
}

function findPointAction(
  editor: Editor,
  { key, hasShiftKey }: KeyPress,
  deleteSelectedPoint: () => void,
): KeyAction {
  const state = editor.store.getState();
  const point = getSelectedPoint(state);
  if (!point || !arePointsVisible(state)) {
    return null;
  }
  if (DELETE_KEYS.includes(key)) {
    return deleteSelectedPoint;
  }
  if (key === 'Escape') {
    return () => editor.selectPoint(null);
  }
  const offset = getArrowKeyOffset(key, hasShiftKey);
  if (!offset) {
    return null;
  }
  const position = nudgePosition(state.project, point, offset);
  return () =>
    editor.applyEdit(
      'Nudge point',
      project => movePoint(project, point.id, position),
      `nudge ${point.id}`,
    );
}

/** The arrow keys are left to the focused handle, since a fold has several. */
function findFoldAction(
  editor: Editor,
  { key }: KeyPress,
  deleteSelectedFold: () => void,
): KeyAction {
  const { activeTool, meshSection } = editor.store.getState();
  if (activeTool !== 'mesh' || meshSection !== 'folds') {
    return null;
  }
  if (DELETE_KEYS.includes(key)) {
    return deleteSelectedFold;
  }
  return key === 'Escape' ? () => editor.selectFold(null) : null;
}

/** Handles the Editor's shortcuts while it has focus, where the platform has a keyboard. */
export function useEditorKeys(): void {
  const { desktopInput } = useServices();
  const editor = useEditor();
  const { deleteSelectedPoint } = usePointActions();
  const { deleteSelectedFold } = useFoldActions();

  useFocusEffect(
    useCallback(() => {
      const findAction = (press: KeyPress): KeyAction => {
        if (press.hasCommandKey) {
          return findHistoryAction(editor, press);
        }
        return press.key === ' '
          ? () => togglePlayback(editor)
          : (findPointAction(editor, press, deleteSelectedPoint) ??
              findFoldAction(editor, press, deleteSelectedFold));
      };
      return desktopInput?.subscribeToKeys(press => {
        const action = findAction(press);
        action?.();
        return action !== null;
      });
    }, [desktopInput, editor, deleteSelectedPoint, deleteSelectedFold]),
  );
}
