import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { UNIT_RANGE } from '../../../document/limits';
import type { EffectLayer } from '../../../document/types';
import { moveLayer, setLayerOpacity } from '../../../edits/effectLayers';
import { EFFECTS } from '../../../effects/registry';
import { useHaptics } from '../../../hooks/useHaptics';
import { formatPercent } from '../../../utils/format';
import { useEditor, useEditorState } from '../editorContext';
import { useEditorLayout } from '../editorLayout';
import { EditSliderRow } from '../EditSliderRow';
import { AnimateSwitch } from './AnimateSwitch';
import { LayerControls } from './LayerControls';
import { getLayerParameters, isFullRowParameter } from './layerParameters';
import { ParameterControl } from './ParameterControl';

/** A phone's panel holds three rows of two controls. */
const TWO_COLUMN_CELL_COUNT = 6;

function MoveButtons({ layerId }: { layerId: string }) {
  const { applyEdit, selectEffectsPage } = useEditor();
  const layers = useEditorState(state => state.project.effects);
  const playHaptic = useHaptics();
  const index = layers.findIndex(({ id }) => id === layerId);

  const moveToIndex = (targetIndex: number) => {
    applyEdit('Move layer', project =>
      moveLayer(project, layerId, targetIndex),
    );
    // An inspector with no selection shows the top layer, which this may have changed.
    selectEffectsPage('settings', layerId);
    playHaptic('reorder');
  };

  return (
    layers.length > 1 && (
      <ButtonPair>
        <Button
          label="Move up"
          icon="arrow-up-outline"
          disabled={index === layers.length - 1}
          onPress={() => moveToIndex(index + 1)}
        />
        <Button
          label="Move down"
          icon="arrow-down-outline"
          disabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
      </ButtonPair>
    )
  );
}

/** The controls of one layer, generated from its effect's definition. */
export function LayerSettings({ layer }: { layer: EffectLayer }) {
  const isStacked = useEditorLayout().kind === 'stacked';
  const parameters = getLayerParameters(layer);
  const { canAnimate } = EFFECTS[layer.type];
  const parameterCellCount =
    parameters.length + parameters.filter(isFullRowParameter).length;
  const cellCount = parameterCellCount + (canAnimate ? 2 : 1);

  return (
    <LayerControls
      maxColumnCount={isStacked && cellCount > TWO_COLUMN_CELL_COUNT ? 3 : 2}
      footer={<MoveButtons layerId={layer.id} />}
    >
      {parameters.map(parameter => (
        <ParameterControl
          key={parameter.key}
          layerId={layer.id}
          parameter={parameter}
        />
      ))}
      <EditSliderRow
        label="Opacity"
        value={layer.opacity}
        range={UNIT_RANGE}
        step={0.01}
        formatValue={formatPercent}
        createEdit={opacity => project =>
          setLayerOpacity(project, layer.id, opacity)
        }
      />
      {canAnimate && <AnimateSwitch layer={layer} />}
    </LayerControls>
  );
}
