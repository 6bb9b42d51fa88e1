import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../theme/tokens';
import { useEditorState } from '../editorContext';

export function SelectionSummary() {
  const pointCount = useEditorState(state => state.project.points.length);
  const selectedIndex = useEditorState(({ project, selectedPointId }) =>
    project.points.findIndex(point => point.id === selectedPointId),
  );

  return (
    <View style={styles.row}>
      {selectedIndex < 0 ? (
        <AppText variant="caption" color="textMuted" style={styles.summary}>
          Drag a point, or double-tap to add one
        </AppText>
      ) : (
        <AppText variant="captionStrong" style={styles.summary}>
          {`Point ${selectedIndex + 1}`}
        </AppText>
      )}
      <AppText aria-live="polite" variant="captionStrong" color="textMuted">
        {`${pointCount} points`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  summary: { flex: 1 },
});
