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
import { ControlGroup, SectionBody, SectionHint } from '../SectionLayout';

export function BlendSection() {
  const styles = useStyles();
  const { applyEdit } = useEditor();
  const flow = useEditorState(state => state.project.flow);
  const softness = useEditorState(state => state.project.softness);

  return (
    <SectionBody>
      <ControlGroup icon="water" title="Blend">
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
        <SectionHint>
          Flow swirls the colours. Softness widens their blends.
        </SectionHint>
      </ControlGroup>
    </SectionBody>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  flowRow: { flexDirection: 'row', gap: SPACING.md },
  flowSlider: { flex: 1 },
  rerollButton: { ...surfaces.control, marginTop: 6 },
}));
