import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../theme/tokens';
import { useEditor } from '../editorContext';
import { Scrubber } from './Scrubber';
import { TimeReadout } from './TimeReadout';

export const Timeline = memo(function Timeline() {
  const { loopPhase } = useEditor();
  return (
    <View style={styles.row}>
      <IconButton
        icon="play-skip-back"
        label="Restart"
        onPress={() => loopPhase.set(0)}
        style={styles.restart}
      />
      <Scrubber />
      <TimeReadout />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // Aligns the icon, not its touch target, with the panel's edge.
  restart: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
});
