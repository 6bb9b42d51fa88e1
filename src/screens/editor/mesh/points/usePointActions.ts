import { useMemo } from 'react';
import { showToast } from '../../../../components/Toast';
import { POINT_COUNT_RANGE } from '../../../../document/limits';
import {
  addPoint,
  canAddPoint,
  canDeletePoint,
  deletePoint,
} from '../../../../edits/meshPoints';
import { useHaptics } from '../../../../hooks/useHaptics';
import type { Position } from '../../../../utils/geometry';
import { useEditor } from '../../editorContext';
import { getSelectedPoint } from '../../editorStore';

/** Adds and deletes points for the panel, the stage and the keyboard, and explains a refusal. */
export function usePointActions() {
  const { store, applyEdit, selectPoint, selectMeshSection } = useEditor();
  const playHaptic = useHaptics();

  return useMemo(
    () => ({
      addPointAt(position: Position) {
        if (!canAddPoint(store.getState().project)) {
          showToast(
            `A mesh holds up to ${POINT_COUNT_RANGE.max} points. Delete one to add another.`,
          );
          return;
        }
        applyEdit('Add point', project => addPoint(project, position));
        selectPoint(store.getState().project.points.at(-1)?.id ?? null);
        selectMeshSection('points');
        playHaptic('add');
      },

      deleteSelectedPoint() {
        const point = getSelectedPoint(store.getState());
        if (!point) {
          return;
        }
        if (!canDeletePoint(store.getState().project)) {
          showToast(`A mesh needs at least ${POINT_COUNT_RANGE.min} points.`);
          return;
        }
        applyEdit('Delete point', project => deletePoint(project, point.id));
      },
    }),
    [store, applyEdit, selectPoint, selectMeshSection, playHaptic],
  );
}
