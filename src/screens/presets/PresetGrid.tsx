import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionHeader } from '../../components/SectionHeader';
import { GRID_GUTTER, useCardGrid } from '../../components/useCardGrid';
import { useVisibleItems } from '../../hooks/useVisibleItems';
import { createGridItems, type GridItem } from '../../presets/gridItems';
import type { Preset } from '../../presets/preset';
import type { PresetSection } from '../../presets/sections';
import { SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { PresetCard } from './PresetCard';

// Anchoring on a card would scroll the search field away when the results change.
const NO_SCROLL_ANCHORING = { disabled: true };

function getItemKey(item: GridItem): string {
  return item.kind === 'header' ? item.section.title : item.preset.id;
}

function getItemType({ kind, columnSpan }: GridItem): string {
  return `${kind}-${columnSpan}`;
}

function setItemSpan(layout: { span?: number }, item: GridItem): void {
  layout.span = item.columnSpan;
}

interface PresetGridProps {
  sections: PresetSection[];
  header: ReactElement;
  emptyState: ReactElement;
  onOpen: (preset: Preset) => void;
  onPreview: (preset: Preset) => void;
}

export function PresetGrid({
  sections,
  header,
  emptyState,
  onOpen,
  onPreview,
}: PresetGridProps) {
  const { columnCount, contentPadding } = useCardGrid();
  const { left, right } = useSafeAreaInsets();
  const gridWidth =
    useWindowDimensions().width -
    left -
    right -
    2 * contentPadding.paddingHorizontal;
  const columnWidth = gridWidth / columnCount;
  const { isItemVisible, viewabilityProps } = useVisibleItems();
  const items = useMemo(
    () => createGridItems(sections, columnCount),
    [sections, columnCount],
  );
  const listRef = useRef<FlashListRef<GridItem>>(null);
  useScrollToTop(listRef);

  const renderItem: ListRenderItem<GridItem> = ({ item }) =>
    item.kind === 'header' ? (
      <SectionHeader
        icon={item.section.icon}
        title={item.section.title}
        caption={formatCount(item.section.presets.length, 'preset')}
        style={styles.sectionHeader}
      />
    ) : (
      <PresetCard
        preset={item.preset}
        pictureAspect={
          (item.columnSpan * columnWidth - GRID_GUTTER) /
          (columnWidth - GRID_GUTTER)
        }
        isItemVisible={isItemVisible}
        onOpen={onOpen}
        onPreview={onPreview}
      />
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      numColumns={columnCount}
      overrideItemLayout={setItemSpan}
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
  sectionHeader: {
    paddingHorizontal: GRID_GUTTER / 2,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
