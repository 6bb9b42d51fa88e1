import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import bannerImage from '../../assets/banners/presets.webp';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { GRID_GUTTER, useCardGrid } from '../../components/useCardGrid';
import { getPresets } from '../../presets/catalog';
import { PRESET_CATEGORIES } from '../../presets/categories';
import type { LibraryView } from '../../presets/libraryView';
import { prepareSearch } from '../../presets/searchIndex';
import type { PresetFilter } from '../../presets/sections';
import { SPACING } from '../../theme/tokens';
import { ColorControl } from './ColorControl';
import { ShapeControl } from './ShapeControl';
import { SurpriseButton } from './SurpriseButton';

const FILTERS: PresetFilter[] = ['All', 'Favourites', ...PRESET_CATEGORIES];

/** The window widths at which the controls' labels leave room for the search field. */
const MIN_LABELED_WIDTH = { emptyQuery: 360, typedQuery: 540 };

interface LibraryHeaderProps {
  query: string;
  filter: PresetFilter;
  view: LibraryView;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: PresetFilter) => void;
  onViewChange: (view: LibraryView) => void;
  onSurprise: () => void;
}

export function LibraryHeader({
  query,
  filter,
  view,
  onQueryChange,
  onFilterChange,
  onViewChange,
  onSurprise,
}: LibraryHeaderProps) {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const isRowWide = scaledWidth >= MIN_LABELED_WIDTH.typedQuery;
  const hasControlLabels =
    isRowWide || (query === '' && scaledWidth >= MIN_LABELED_WIDTH.emptyQuery);
  const pageInset =
    useCardGrid().contentPadding.paddingHorizontal + GRID_GUTTER / 2;

  return (
    <View style={styles.header}>
      <View>
        <Banner
          title="Presets"
          subtitle="Tap to use, hold to preview"
          image={bannerImage}
        />
        <SurpriseButton onPress={onSurprise} />
      </View>
      <View style={styles.searchRow}>
        <SearchField
          label="Search presets"
          placeholder={isRowWide ? 'Name, colour, look or use' : 'Search'}
          query={query}
          onChange={onQueryChange}
          onFocus={() => void prepareSearch(getPresets())}
          style={styles.searchField}
        />
        <ShapeControl
          aspectRatio={view.aspectRatio}
          hasLabel={hasControlLabels}
          onChange={aspectRatio => onViewChange({ ...view, aspectRatio })}
        />
        <ColorControl
          colors={view.colors}
          hasLabel={hasControlLabels}
          onChange={colors => onViewChange({ ...view, colors })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -pageInset }}
        contentContainerStyle={{ paddingHorizontal: pageInset }}
      >
        <View role="radiogroup" aria-label="Category" style={styles.chips}>
          {FILTERS.map(option => (
            <Chip
              key={option}
              label={option}
              icon={option === 'Favourites' ? 'heart-outline' : undefined}
              isSelected={option === filter}
              onPress={() => onFilterChange(option)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: GRID_GUTTER, paddingHorizontal: GRID_GUTTER / 2 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchField: { flex: 1 },
  chips: { flexDirection: 'row', gap: SPACING.sm },
});
