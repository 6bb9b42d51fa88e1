import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { GRID_GUTTER, useCardGrid } from '../../components/useCardGrid';
import { useVisibleItems } from '../../hooks/useVisibleItems';
import { createGridItems, type GridItem } from '../../presets/gridItems';
import type { LibraryView } from '../../presets/libraryView';
import type { Preset } from '../../presets/preset';
import type { PresetSection } from '../../presets/sections';
import { SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { PresetCard } from './PresetCard';
import { useRowMetrics } from './useRowMetrics';

// Anchoring on a card would scroll the search field away when the results change.
const NO_SCROLL_ANCHORING = { disabled: true };

function getItemKey(item: GridItem): string {
  return item.key;
}

function getItemType(item: GridItem): string {
  return item.kind === 'header' ? 'header' : `row-${item.cards.length}`;
}

interface PresetGridProps {
  sections: PresetSection[];
  view: LibraryView;
  header: ReactElement;
  emptyState: ReactElement;
  onOpen: (preset: Preset) => void;
  onPreview: (preset: Preset) => void;
}

export function PresetGrid({
  sections,
  view,
  header,
  emptyState,
  onOpen,
  onPreview,
}: PresetGridProps) {
  const { contentPadding } = useCardGrid();
  const metrics = useRowMetrics();
  const { isItemVisible, viewabilityProps } = useVisibleItems();
  const items = useMemo(
    () => createGridItems(sections, view.aspectRatio, metrics),
    [sections, view.aspectRatio, metrics],
  );
  const listRef = useRef<FlashListRef<GridItem>>(null);
  useScrollToTop(listRef);
  // The list reports a change of the visible indices, but not of the items at them.
  useEffect(() => {
    listRef.current?.recomputeViewableItems();
  }, [items]);

  const renderItem: ListRenderItem<GridItem> = ({ item }) =>
    item.kind === 'header' ? (
      <SectionHeader
        icon={item.section.icon}
        title={item.section.title}
        caption={formatCount(item.section.presets.length, 'preset')}
        style={styles.sectionHeader}
      />
    ) : (
      <View style={styles.row}>
        {item.cards.map(({ preset, pictureSize }, index) => (
          <PresetCard
            // An index key lets a recycled row reuse its cards.
            key={index}
            preset={preset}
            view={view}
            pictureSize={pictureSize}
            rowKey={item.key}
            isItemVisible={isItemVisible}
            onOpen={onOpen}
            onPreview={onPreview}
          />
        ))}
      </View>
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...viewabilityProps}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  sectionHeader: {
    paddingHorizontal: GRID_GUTTER / 2,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
