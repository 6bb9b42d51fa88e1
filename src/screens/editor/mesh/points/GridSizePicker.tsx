import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../../../components/AppText';
import { Chip } from '../../../../components/Chip';
import { GRID_SIZE_RANGE } from '../../../../document/limits';
import type { Project } from '../../../../document/types';
import { isFreeForm, resampleGrid } from '../../../../edits/meshGrid';
import { SPACING } from '../../../../theme/tokens';
import { useEditor, useEditorState } from '../../editorContext';
import { GridPicture } from './GridPicture';

type GridSize = Pick<Project, 'meshCols' | 'meshRows'>;

const DIMENSIONS = [
  { key: 'meshCols', label: 'Columns' },
  { key: 'meshRows', label: 'Rows' },
] as const;

const COUNTS = Array.from(
  { length: GRID_SIZE_RANGE.max - GRID_SIZE_RANGE.min + 1 },
  (_, index) => GRID_SIZE_RANGE.min + index,
);

export const GridSizePicker = memo(function GridSizePicker() {
  const { store, applyEdit } = useEditor();
  const gridSize = useEditorState(
    useShallow(({ project }) => ({
      meshCols: project.meshCols,
      meshRows: project.meshRows,
    })),
  );
  const isGrid = useEditorState(({ project }) => !isFreeForm(project));
  const lastResample = useRef<{ source: Project; result: Project }>(null);

  const selectSize = ({ meshCols, meshRows }: GridSize) => {
    const { project } = store.getState();
    // Consecutive choices sample one source, so trying a small grid loses no detail.
    const source =
      lastResample.current?.result === project
        ? lastResample.current.source
        : project;
    const result = resampleGrid(source, meshCols, meshRows);
    lastResample.current = { source, result };
    applyEdit('Grid size', () => result);
  };

  return (
    <>
      {DIMENSIONS.map(({ key, label }) => (
        <View key={key} style={styles.dimension}>
          <AppText aria-hidden variant="captionStrong" color="textMuted">
            {label}
          </AppText>
          <View role="radiogroup" aria-label={label} style={styles.options}>
            {COUNTS.map(count => {
              const size = { ...gridSize, [key]: count };
              const isSelected = isGrid && count === gridSize[key];
              return (
                <Chip
                  key={count}
                  label={String(count)}
                  picture={
                    <GridPicture
                      columnCount={size.meshCols}
                      rowCount={size.meshRows}
                      color={isSelected ? 'accentText' : 'textMuted'}
                    />
                  }
                  isSelected={isSelected}
                  onPress={() => selectSize(size)}
                  style={styles.option}
                />
              );
            })}
          </View>
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  dimension: { gap: SPACING.xs },
  options: { flexDirection: 'row', gap: 5 },
  option: { flex: 1, paddingHorizontal: 0 },
});
