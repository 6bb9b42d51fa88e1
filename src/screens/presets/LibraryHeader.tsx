import { ScrollView, StyleSheet, View } from 'react-native';
import bannerImage from '../../assets/banners/presets.webp';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { GRID_GUTTER, useCardGrid } from '../../components/useCardGrid';
import { PRESET_CATEGORIES } from '../../presets/categories';
import type { PresetFilter } from '../../presets/search';
import { SPACING } from '../../theme/tokens';

const FILTERS: PresetFilter[] = ['All', 'Favourites', ...PRESET_CATEGORIES];

interface LibraryHeaderProps {
  query: string;
  filter: PresetFilter;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: PresetFilter) => void;
  onSurprise: () => void;
}

export function LibraryHeader({
  query,
  filter,
  onQueryChange,
  onFilterChange,
  onSurprise,
}: LibraryHeaderProps) {
  const pageInset =
    useCardGrid().contentPadding.paddingHorizontal + GRID_GUTTER / 2;

  return (
    <View style={styles.header}>
      <Banner
        title="Presets"
        subtitle="Tap to use, hold to preview"
        image={bannerImage}
      />
      <View style={styles.searchRow}>
        <SearchField
          label="Search presets"
          placeholder="Name or colour"
          query={query}
          onChange={onQueryChange}
          style={styles.searchField}
        />
        <Button
          label="Surprise me"
          icon="dice-outline"
          onPress={onSurprise}
          style={styles.surpriseButton}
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
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The field takes the spare width; the button grows only once it wraps.
  searchField: { flexGrow: 1000, flexBasis: 180 },
  surpriseButton: { flexGrow: 1 },
  chips: { flexDirection: 'row', gap: SPACING.sm },
});
