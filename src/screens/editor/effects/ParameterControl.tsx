import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { ProjectEdit } from '../../../document/types';
import { setLayerParameter } from '../../../edits/effectLayers';
import { createDifferentSeed } from '../../../utils/random';
import { useGridCell } from '../ControlGrid';
import { useEditor } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import {
  formatRangeValue,
  isFullRowParameter,
  type LayerParameter,
} from './layerParameters';
import { PictureChoice } from './PictureChoice';

interface ParameterControlProps {
  layerId: string;
  parameter: LayerParameter;
}

export function ParameterControl({
  layerId,
  parameter,
}: ParameterControlProps) {
  const { key, definition, value } = parameter;
  const { applyEdit } = useEditor();
  const { style: cellStyle, isDense } = useGridCell();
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
            isFullRowParameter(parameter) ? styles.fullRow : cellStyle,
            styles.choice,
          ]}
        >
          <SegmentedControl
            label={definition.label}
            options={definition.options.map((label, index) => ({
              label,
              value: index,
            }))}
            isDense={isDense}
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
            style={styles.seedButton}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  fullRow: { width: '100%' },
  choice: { marginBottom: 6 },
  seed: { marginBottom: 10 },
  seedButton: { paddingHorizontal: 0 },
});
