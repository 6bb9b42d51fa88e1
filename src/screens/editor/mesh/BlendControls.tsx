import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { UNIT_RANGE } from '../../../document/limits';
import { rerollFlow, setBlendSetting } from '../../../edits/meshBlend';
import { createThemedStyles } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { formatPercent } from '../../../utils/format';
import { createDifferentSeed } from '../../../utils/random';
import { useEditor, useEditorState } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';

export const BlendControls = memo(function BlendControls() {
  const styles = useStyles();
  const { applyEdit } = useEditor();
  const flow = useEditorState(state => state.project.flow);
  const softness = useEditorState(state => state.project.softness);

  return (
    <View>
      <View style={styles.flowRow}>
        <EditSliderRow
          label="Flow"
          value={flow}
          range={UNIT_RANGE}
          step={0.01}
          formatValue={formatPercent}
          createEdit={value => project =>
            setBlendSetting(project, 'flow', value)
          }
          style={styles.flowSlider}
        />
        <IconButton
          icon="dice-outline"
          label="Reroll flow"
          isRepeatable
          onPress={() =>
            applyEdit('Reroll flow', project =>
              rerollFlow(project, createDifferentSeed(project.flowSeed)),
            )
          }
          style={styles.rerollButton}
        />
      </View>
      <EditSliderRow
        label="Softness"
        value={softness}
        range={UNIT_RANGE}
        step={0.01}
        formatValue={formatPercent}
        createEdit={value => project =>
          setBlendSetting(project, 'softness', value)
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ surfaces }) => ({
  flowRow: { flexDirection: 'row', gap: SPACING.md },
  flowSlider: { flex: 1 },
  rerollButton: { ...surfaces.control, marginTop: 6 },
}));
