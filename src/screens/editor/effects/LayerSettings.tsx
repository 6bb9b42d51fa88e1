import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { Card } from '../../../components/Card';
import { HintedScrollView } from '../../../components/HintedScrollView';
import { IconButton } from '../../../components/IconButton';
import { UNIT_RANGE } from '../../../document/limits';
import type { EffectLayer } from '../../../document/types';
import {
  hasDefaultSettings,
  moveLayer,
  resetLayer,
  setLayerOpacity,
} from '../../../edits/effectLayers';
import { EFFECTS } from '../../../effects/registry';
import { useFontScale } from '../../../hooks/useFontScale';
import { useHaptics } from '../../../hooks/useHaptics';
import { SPACING } from '../../../theme/tokens';
import { formatPercent } from '../../../utils/format';
import { useEditor, useEditorState } from '../editorContext';
import { EditSliderRow } from '../EditSliderRow';
import { usePanelShape } from '../usePanelShape';
import { getLayerParameters } from './layerParameters';
import { PanelHeader } from './PanelHeader';
import { ParameterControl } from './ParameterControl';
import { VisibilityButton } from './VisibilityButton';

/** At the default text size, two cells fit across every panel. */
const MIN_CELL_WIDTH = 130;

interface LayerSettingsProps {
  layer: EffectLayer;
  onBack?: () => void;
}

/** The controls of one layer, generated from its effect's definition. */
export function LayerSettings({ layer, onBack }: LayerSettingsProps) {
  const { applyEdit } = useEditor();
  const layers = useEditorState(state => state.project.effects);
  const playHaptic = useHaptics();
  const { isTall } = usePanelShape();
  const fontScale = useFontScale();
  const index = layers.indexOf(layer);
  const { label, icon } = EFFECTS[layer.type];
  const sharedRowStyle = {
    flexGrow: 1,
    flexBasis: MIN_CELL_WIDTH * fontScale,
    // A slider has a blank margin inside its touch target.
    marginBottom: -SPACING.xs,
  };
  const cellStyle = !isTall && sharedRowStyle;
  const ControlGroup = isTall ? Card : View;

  const moveToIndex = (targetIndex: number) => {
    applyEdit('Move layer', moveLayer(layer.id, targetIndex));
    playHaptic('reorder');
  };

  return (
    <>
      <PanelHeader title={label} icon={icon} onBack={onBack}>
        <VisibilityButton layer={layer} />
        <IconButton
          icon="refresh-outline"
          label={`Reset ${label}`}
          color="textMuted"
          disabled={hasDefaultSettings(layer)}
          onPress={() => applyEdit(`Reset ${label}`, resetLayer(layer.id))}
        />
      </PanelHeader>
      <HintedScrollView contentContainerStyle={styles.content}>
        <ControlGroup style={isTall ? styles.card : styles.cells}>
          {getLayerParameters(layer).map(parameter => (
            <ParameterControl
              key={parameter.key}
              layerId={layer.id}
              parameter={parameter}
              cellStyle={cellStyle}
            />
          ))}
          <EditSliderRow
            label="Opacity"
            value={layer.opacity}
            range={UNIT_RANGE}
            step={0.01}
            formatValue={formatPercent}
            createEdit={opacity => setLayerOpacity(layer.id, opacity)}
            style={cellStyle}
          />
        </ControlGroup>
        {layers.length > 1 && (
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
        )}
      </HintedScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, padding: SPACING.md, paddingTop: 2 },
  card: { gap: SPACING.xs, marginBottom: SPACING.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
