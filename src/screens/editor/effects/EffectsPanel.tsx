import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor, useEditorState } from '../editorContext';
import { usePanelShape } from '../usePanelShape';
import { EffectPicker } from './EffectPicker';
import { getEffectsPage, getSelectedLayer } from './effectsState';
import { LayerList } from './LayerList';
import { LayerPage } from './LayerPage';

/** A short panel shows the list or one layer; a tall inspector shows both. */
export function EffectsPanel() {
  const { selectEffectsPage } = useEditor();
  const page = useEditorState(getEffectsPage);
  const selectedLayer = useEditorState(getSelectedLayer);
  const topLayer = useEditorState(state => state.project.effects.at(-1));
  const { isTall } = usePanelShape();
  const listOffsetRef = useRef(0);

  if (page === 'picker') {
    return (
      <EffectPicker
        onAdded={layerId => {
          listOffsetRef.current = 0;
          selectEffectsPage('settings', layerId);
        }}
        onCancel={() => selectEffectsPage('list')}
      />
    );
  }

  const layer = isTall ? (selectedLayer ?? topLayer) : selectedLayer;
  return (
    <>
      {(isTall || page === 'list') && (
        <View style={isTall ? styles.inspectorList : styles.list}>
          <LayerList
            selectedLayerId={layer?.id}
            scrollOffsetRef={listOffsetRef}
          />
        </View>
      )}
      {layer && (isTall || page !== 'list') && (
        <LayerPage
          key={layer.id}
          layer={layer}
          section={page === 'area' ? 'area' : 'settings'}
          onBack={isTall ? undefined : () => selectEffectsPage('list')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  inspectorList: { maxHeight: '40%', paddingTop: 6 },
});
