import { StyleSheet, View } from 'react-native';
import { INFLUENCE_RANGE, UNIT_RANGE } from '../../../document/limits';
import type { MeshPoint } from '../../../document/types';
import { movePoint, setPointInfluence } from '../../../edits/meshPoints';
import { assignPointSwatch, getSwatchIndex } from '../../../edits/swatches';
import { SPACING } from '../../../theme/tokens';
import { formatPercent } from '../../../utils/format';
import { useEditor, useEditorState } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import { SwatchChoices } from '../SwatchChoices';

const AXES = [
  { axis: 'x', label: 'Across' },
  { axis: 'y', label: 'Down' },
] as const;

interface PointControlsProps {
  point: MeshPoint;
  onPickColor: () => void;
}

export function PointControls({ point, onPickColor }: PointControlsProps) {
  const { applyEdit } = useEditor();
  const palette = useEditorState(state => state.project.palette);

  return (
    <View style={styles.controls}>
      <SwatchChoices
        label="Point colour"
        choices={palette.map((swatch, index) => ({
          swatch,
          label: `Swatch ${index + 1}`,
        }))}
        selectedIndex={getSwatchIndex(palette, point)}
        onSelect={(_swatch, index) =>
          applyEdit('Point colour', project =>
            assignPointSwatch(project, point.id, index),
          )
        }
        onPickCustom={onPickColor}
      />
      <EditSliderRow
        label="Influence"
        value={point.influence}
        range={INFLUENCE_RANGE}
        step={0.01}
        formatValue={value => value.toFixed(2)}
        createEdit={value => project =>
          setPointInfluence(project, point.id, value)
        }
        style={styles.influence}
      />
      <View style={styles.position}>
        {AXES.map(({ axis, label }) => (
          <EditSliderRow
            key={axis}
            label={label}
            value={point[axis]}
            range={UNIT_RANGE}
            step={0.01}
            formatValue={formatPercent}
            createEdit={value => project =>
              movePoint(project, point.id, { [axis]: value })
            }
            style={styles.axis}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -SPACING.xs },
  influence: { marginTop: SPACING.sm },
  position: { flexDirection: 'row', gap: SPACING.lg },
  axis: { flex: 1 },
});
