import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canAddLayer } from '../../../edits/effectLayers';
import { useEditorState } from '../editorContext';
import { usePanelShape } from '../usePanelShape';
import { EffectPicker } from './EffectPicker';
import { LayerList } from './LayerList';
import { LayerSettings } from './LayerSettings';

/** A short panel shows the list or one layer's settings; a tall inspector shows both. */
export function EffectsPanel() {
  const layers = useEditorState(state => state.project.effects);
  const canAdd = useEditorState(state => canAddLayer(state.project));
  const { isTall } = usePanelShape();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedLayerId, setSelectedLayerId] = useState<string | null>(null);
  const selectedLayer = layers.find(({ id }) => id === selectedLayerId);
  const topLayer = layers.at(-1);

  if (!topLayer || (isAdding && canAdd)) {
    return (
      <EffectPicker
        onAdded={layerId => {
          setIsAdding(false);
          setSelectedLayerId(layerId);
        }}
        onCancel={() => setIsAdding(false)}
      />
    );
  }

  const listProps = {
    onSelect: setSelectedLayerId,
    onAdd: () => setIsAdding(true),
  };
  if (!isTall) {
    return selectedLayer ? (
      <LayerSettings
        layer={selectedLayer}
        onBack={() => setSelectedLayerId(null)}
      />
    ) : (
      <LayerList {...listProps} selectedLayerId={null} />
    );
  }

  const shownLayer = selectedLayer ?? topLayer;
  return (
    <>
      <View style={styles.list}>
        <LayerList {...listProps} selectedLayerId={shownLayer.id} />
      </View>
      <LayerSettings key={shownLayer.id} layer={shownLayer} />
    </>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: '52%', paddingTop: 6 } });
