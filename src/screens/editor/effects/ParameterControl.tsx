import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { ProjectEdit } from '../../../document/types';
import { setLayerParameter } from '../../../edits/effectLayers';
import { createDifferentSeed } from '../../../utils/random';
import { useEditor } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import { useCellStyle } from './LayerControls';
import { formatRangeValue, type LayerParameter } from './layerParameters';
import { PictureChoice } from './PictureChoice';

interface ParameterControlProps {
  layerId: string;
  parameter: LayerParameter;
}

export function ParameterControl({
  layerId,
  parameter: { key, definition, value },
}: ParameterControlProps) {
  const { applyEdit } = useEditor();
  const cellStyle = useCellStyle();
  const createEdit =
    (newValue: number): ProjectEdit =>
    project =>
      setLayerParameter(project, layerId, key, newValue);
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
      return definition.pictureParams ? (
        <View style={[styles.fullRow, styles.choice]}>
          <PictureChoice
            layerId={layerId}
            parameterKey={key}
            definition={definition}
            value={value}
            onChange={commitValue}
          />
        </View>
      ) : (
        <View
          style={[
            definition.appliesWhen ? cellStyle : styles.fullRow,
            styles.choice,
          ]}
        >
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
  fullRow: { width: '100%' },
  choice: { marginBottom: 6 },
  seed: { marginBottom: 10 },
});
