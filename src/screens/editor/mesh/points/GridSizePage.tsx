import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useAndroidBack } from '../../../../hooks/useAndroidBack';
import { SPACING } from '../../../../theme/tokens';
import { useEditorState } from '../../editorContext';
import { PanelScrollView } from '../../PanelScrollView';
import { usePanelShape } from '../../usePanelShape';
import { GridSizePicker } from './GridSizePicker';
import { useGridLabel } from './useGridLabel';

export function GridSizePage({ onClose }: { onClose: () => void }) {
  const pointCount = useEditorState(state => state.project.points.length);
  const gridLabel = useGridLabel();
  const { isNarrow } = usePanelShape();
  useAndroidBack(onClose);
  return (
    <PanelScrollView>
      <View style={styles.header}>
        <SectionHeader
          icon="grid"
          title="Grid size"
          caption={isNarrow ? undefined : `${gridLabel} · ${pointCount} points`}
          style={styles.title}
        />
        <Button label="Done" variant="primary" onPress={onClose} />
      </View>
      <GridSizePicker />
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
