import { useMemo } from 'react';
import { showToast } from '../../../../components/Toast';
import {
  CURVE_HANDLE_COUNT_RANGE,
  MAX_FOLD_COUNT,
} from '../../../../document/limits';
import type { CurveFold, Project } from '../../../../document/types';
import { addCurveHandle, deleteCurveHandle } from '../../../../edits/foldCurve';
import { canAddFold, deleteFold } from '../../../../edits/folds';
import { useHaptics } from '../../../../hooks/useHaptics';
import type { Position } from '../../../../utils/geometry';
import { createId } from '../../../../utils/id';
import { useEditor } from '../../editorContext';

export const FOLD_LIMIT_MESSAGE = `A design holds up to ${MAX_FOLD_COUNT} folds. Delete one to add another.`;

/** Adds and deletes folds and handles for the panel, the stage and the keyboard, and explains a refusal. */
export function useFoldActions() {
  const { store, applyEdit, selectFold } = useEditor();
  const playHaptic = useHaptics();

  return useMemo(
    () => ({
      addAndSelectFold(
        label: string,
        addFold: (project: Project, foldId: string) => Project,
      ) {
        if (!canAddFold(store.getState().project)) {
          showToast(FOLD_LIMIT_MESSAGE);
          return;
        }
        const foldId = createId();
        applyEdit(label, project => addFold(project, foldId));
        selectFold(foldId);
        playHaptic('add');
      },

      deleteSelectedFold() {
        const foldId = store.getState().selectedFoldId;
        if (foldId !== null) {
          applyEdit('Delete fold', project => deleteFold(project, foldId));
        }
      },

      addHandle({ id, handles }: CurveFold, position: Position) {
        if (handles.length === CURVE_HANDLE_COUNT_RANGE.max) {
          showToast(`A curve has up to ${handles.length} handles.`);
          return;
        }
        applyEdit('Add handle', project =>
          addCurveHandle(project, id, position),
        );
        playHaptic('add');
      },

      deleteHandle({ id, handles }: CurveFold, handleIndex: number) {
        if (handles.length === CURVE_HANDLE_COUNT_RANGE.min) {
          showToast(`A curve needs at least ${handles.length} handles.`);
          return;
        }
        applyEdit('Remove handle', project =>
          deleteCurveHandle(project, id, handleIndex),
        );
      },
    }),
    [store, applyEdit, selectFold, playHaptic],
  );
}
