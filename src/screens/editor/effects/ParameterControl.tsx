import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { setLayerParameter } from '../../../edits/effectLayers';
import { createDifferentSeed } from '../../../utils/random';
import { useEditor } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import { formatRangeValue, type LayerParameter } from './layerParameters';

interface ParameterControlProps {
  layerId: string;
  parameter: LayerParameter;
  /** Sizes a slider or button in its wrapping row. A choice takes a whole row. */
  cellStyle: StyleProp<ViewStyle>;
}

export function ParameterControl({
  layerId,
  parameter: { key, definition, value },
  cellStyle,
}: ParameterControlProps) {
  const { applyEdit } = useEditor();
  const createEdit = (newValue: number) =>
    setLayerParameter(layerId, key, newValue);
  const commitValue = (newValue: number) =>
    applyEdit(definition.label, createEdit(newValue));

  switch (definition.kind) {
    case 'range':
      return (
        <EditSliderRow
          label={definition.label}
          value={value}
          range={definition}
          step={definition.step}
          formatValue={newValue => formatRangeValue(definition, newValue)}
          createEdit={createEdit}
          style={cellStyle}
        />
      );
    case 'choice':
      return (
        <View style={styles.choice}>
          <SegmentedControl
            label={definition.label}
            options={definition.options.map((label, index) => ({
              label,
              value: index,
            }))}
            value={value}
            onChange={commitValue}
          />
        </View>
      );
    case 'seed':
      return (
        <View style={[cellStyle, styles.seed]}>
          <Button
            label={`New ${definition.label.toLowerCase()}`}
            icon="dice-outline"
            onPress={() => commitValue(createDifferentSeed(value))}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  choice: { width: '100%', marginBottom: 7 },
  seed: { marginBottom: 10 },
});
