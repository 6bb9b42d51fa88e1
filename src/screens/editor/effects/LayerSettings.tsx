import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { UNIT_RANGE } from '../../../document/limits';
import type { EffectLayer } from '../../../document/types';
import { moveLayer, setLayerOpacity } from '../../../edits/effectLayers';
import { EFFECTS } from '../../../effects/registry';
import { useHaptics } from '../../../hooks/useHaptics';
import { formatPercent } from '../../../utils/format';
import { useEditor, useEditorState } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import { AnimateSwitch } from './AnimateSwitch';
import { LayerControls, useCellStyle } from './LayerControls';
import { getLayerParameters } from './layerParameters';
import { ParameterControl } from './ParameterControl';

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
  const cellStyle = useCellStyle();
  return (
    <LayerControls footer={<MoveButtons layerId={layer.id} />}>
      {getLayerParameters(layer).map(parameter => (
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
        style={cellStyle}
      />
      {EFFECTS[layer.type].canAnimate && <AnimateSwitch layer={layer} />}
    </LayerControls>
  );
}
