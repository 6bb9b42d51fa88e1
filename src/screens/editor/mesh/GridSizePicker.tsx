import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { SectionHeader } from '../../../components/SectionHeader';
import { GRID_SIZE_RANGE } from '../../../document/limits';
import type { Project } from '../../../document/types';
import { resampleGrid } from '../../../edits/meshGrid';
import { SPACING } from '../../../theme/tokens';
import { useEditor, useEditorState } from '../editorContext';
import { PanelScrollView } from '../PanelScrollView';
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

export function GridSizePicker({ onClose }: { onClose: () => void }) {
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);
  const lastResample = useRef<{ source: Project; result: Project }>(null);

  const selectSize = ({ meshCols, meshRows }: GridSize) => {
    // Consecutive choices sample one source, so trying a small grid loses no detail.
    const source =
      lastResample.current?.result === project
        ? lastResample.current.source
        : project;
    const isSourceSize =
      meshCols === source.meshCols && meshRows === source.meshRows;
    const result = isSourceSize
      ? source
      : resampleGrid(source, meshCols, meshRows);
    lastResample.current = { source, result };
    applyEdit('Grid size', () => result);
  };

  return (
    <PanelScrollView>
      <View style={styles.header}>
        <SectionHeader
          icon="grid"
          title="Grid size"
          caption={`${project.points.length} points`}
          style={styles.title}
        />
        <Button label="Done" variant="primary" onPress={onClose} />
      </View>
      {DIMENSIONS.map(({ key, label }) => (
        <View key={key} style={styles.dimension}>
          <AppText aria-hidden variant="captionStrong" color="textMuted">
            {label}
          </AppText>
          <View role="radiogroup" aria-label={label} style={styles.options}>
            {COUNTS.map(count => {
              const size: GridSize = { ...project, [key]: count };
              const isSelected = count === project[key];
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
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  dimension: { gap: SPACING.xs },
  options: { flexDirection: 'row', gap: 5 },
  option: { flex: 1, paddingHorizontal: 0 },
});
