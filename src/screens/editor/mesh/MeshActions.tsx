import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { resetMesh } from '../../../edits/meshGrid';
import {
  canAddPoint,
  canDeletePoint,
  findWidestGap,
} from '../../../edits/meshPoints';
import { useFontScale } from '../../../hooks/useFontScale';
import type { IconName } from '../../../theme/iconName';
import { SPACING } from '../../../theme/tokens';
import { useEditor, useEditorState } from '../editorContext';
import { useEditorLayout } from '../editorLayout';
import { getSelectedPoint } from '../editorStore';
import { usePointActions } from './usePointActions';

/** The narrowest panel that fits four buttons with icons, at normal text size. */
const MIN_WIDTH_WITH_ICONS = 370;

export function MeshActions({
  onPickGridSize,
}: {
  /** Omitted where the panel shows the grid sizes itself. */
  onPickGridSize?: () => void;
}) {
  const { store, applyEdit } = useEditor();
  const { addPointAt, deleteSelectedPoint } = usePointActions();
  const gridSize = useEditorState(
    ({ project }) => `${project.meshCols}×${project.meshRows}`,
  );
  const canAdd = useEditorState(state => canAddPoint(state.project));
  const canDelete = useEditorState(
    state =>
      getSelectedPoint(state) !== undefined && canDeletePoint(state.project),
  );
  const { panelWidth } = useEditorLayout();
  const fontScale = useFontScale();
  const hasIcons =
    !onPickGridSize || panelWidth >= MIN_WIDTH_WITH_ICONS * fontScale;
  const getAppearance = (icon: IconName) => ({
    icon: hasIcons ? icon : undefined,
    style: styles.button,
  });

  return (
    <View style={styles.row}>
      {onPickGridSize && (
        <Button
          {...getAppearance('grid-outline')}
          label={gridSize}
          accessibilityLabel={`Grid size, ${gridSize}`}
          onPress={onPickGridSize}
        />
      )}
      <Button
        {...getAppearance('add')}
        label="Add"
        accessibilityLabel="Add point"
        disabled={!canAdd}
        onPress={() => addPointAt(findWidestGap(store.getState().project))}
      />
      <Button
        {...getAppearance('trash-outline')}
        label="Delete"
        accessibilityLabel="Delete point"
        disabled={!canDelete}
        onPress={deleteSelectedPoint}
      />
      <Button
        {...getAppearance('refresh')}
        label="Reset"
        accessibilityLabel="Reset mesh"
        onPress={() => applyEdit('Reset mesh', resetMesh)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
