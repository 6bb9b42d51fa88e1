import { resetMesh } from '../../../../edits/meshGrid';
import {
  canAddPoint,
  canDeletePoint,
  findWidestGap,
} from '../../../../edits/meshPoints';
import { useEditor, useEditorState } from '../../editorContext';
import { getSelectedPoint } from '../../editorStore';
import { ActionRow, type Action } from '../../ActionRow';
import { useGridLabel } from './useGridLabel';
import { usePointActions } from './usePointActions';

interface PointActionsProps {
  /** Omitted where the panel shows the grid sizes itself. */
  onPickGridSize?: () => void;
}

export function PointActions({ onPickGridSize }: PointActionsProps) {
  const { store, applyEdit } = useEditor();
  const { addPointAt, deleteSelectedPoint } = usePointActions();
  const gridLabel = useGridLabel();
  const canAdd = useEditorState(state => canAddPoint(state.project));
  const canDelete = useEditorState(
    state =>
      getSelectedPoint(state) !== undefined && canDeletePoint(state.project),
  );

  const actions: Action[] = [
    {
      icon: 'add',
      label: 'Add',
      accessibilityLabel: 'Add point',
      disabled: !canAdd,
      isRepeatable: true,
      onPress: () => addPointAt(findWidestGap(store.getState().project)),
    },
    {
      icon: 'trash-outline',
      label: 'Delete',
      accessibilityLabel: 'Delete point',
      disabled: !canDelete,
      onPress: deleteSelectedPoint,
    },
    {
      icon: 'refresh',
      label: 'Reset',
      accessibilityLabel: 'Reset mesh',
      onPress: () => applyEdit('Reset mesh', resetMesh),
    },
  ];
  if (onPickGridSize) {
    actions.unshift({
      icon: 'grid-outline',
      label: gridLabel,
      accessibilityLabel: `Grid size, ${gridLabel}`,
      onPress: onPickGridSize,
    });
  }
  return <ActionRow actions={actions} />;
}
