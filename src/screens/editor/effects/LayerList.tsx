import { useCallback, useMemo, useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { MAX_EFFECT_LAYER_COUNT } from '../../../document/limits';
import type { EffectLayer } from '../../../document/types';
import { canAddLayer, moveLayer } from '../../../edits/effectLayers';
import { useHaptics } from '../../../hooks/useHaptics';
import { DURATION_MS, SPACING } from '../../../theme/tokens';
import { formatCount } from '../../../utils/format';
import { useEditor, useEditorState } from '../editorContext';
import { LayerRow } from './LayerRow';
import { PanelHeader } from './PanelHeader';
import { useScrollRestoration } from './useScrollRestoration';

const ROW_GAP = 5;
/** The library's defaults suit a full-screen list; a phone's panel shows three rows. */
const AUTO_SCROLL_EDGE_SIZE = 36;
const AUTO_SCROLL_POINTS_PER_SEC = 320;

interface LayerListProps {
  selectedLayerId: string | undefined;
  /** Outlives the list, which a phone replaces with a layer's page. */
  scrollOffsetRef: RefObject<number>;
}

/** The layers, top first. */
export function LayerList({
  selectedLayerId,
  scrollOffsetRef,
}: LayerListProps) {
  const { applyEdit, selectEffectsPage } = useEditor();
  const playHaptic = useHaptics();
  const layers = useEditorState(state => state.project.effects);
  const canAdd = useEditorState(state => canAddLayer(state.project));
  const rows = useMemo(() => [...layers].reverse(), [layers]);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollProps = useScrollRestoration(scrollOffsetRef, y =>
    scrollViewRef.current?.scrollTo({ y, animated: false }),
  );
  // While enabled, auto-scroll runs a callback on every frame.
  const [isDragging, setIsDragging] = useState(false);

  const renderRow = useCallback<SortableGridRenderItem<EffectLayer>>(
    ({ item }) => (
      <LayerRow layer={item} isSelected={item.id === selectedLayerId} />
    ),
    [selectedLayerId],
  );
  const handleDragStart = () => {
    setIsDragging(true);
    playHaptic('grab');
  };
  const handleDragEnd = ({
    key,
    toIndex,
  }: SortableGridDragEndParams<EffectLayer>) => {
    setIsDragging(false);
    applyEdit('Move layer', project =>
      moveLayer(project, key, rows.length - 1 - toIndex),
    );
  };

  return (
    <>
      <PanelHeader icon="layers" title={formatCount(layers.length, 'layer')}>
        {canAdd ? (
          <Button
            label="Add effect"
            icon="add"
            variant="primary"
            onPress={() => selectEffectsPage('picker')}
          />
        ) : (
          <AppText
            role="status"
            aria-live="polite"
            variant="caption"
            color="textMuted"
            isCompact
            style={styles.limitNote}
          >
            {`A design holds up to ${MAX_EFFECT_LAYER_COUNT} layers.\nDelete one to add another.`}
          </AppText>
        )}
      </PanelHeader>
      <Animated.ScrollView
        ref={scrollViewRef}
        {...scrollProps}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Sortable.Grid
          data={rows}
          renderItem={renderRow}
          rowGap={ROW_GAP}
          customHandle
          dragActivationDelay={0}
          overDrag="vertical"
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={0.7}
          activationAnimationDuration={DURATION_MS.press}
          scrollableRef={scrollViewRef}
          autoScrollEnabled={isDragging}
          autoScrollActivationOffset={AUTO_SCROLL_EDGE_SIZE}
          autoScrollMaxVelocity={AUTO_SCROLL_POINTS_PER_SEC}
          autoScrollMaxOverscroll={SPACING.sm}
          onDragStart={handleDragStart}
          onOrderChange={() => playHaptic('reorder')}
          onDragEnd={handleDragEnd}
        />
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  limitNote: { flex: 2, textAlign: 'right' },
});
