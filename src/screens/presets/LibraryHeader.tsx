import { ScrollView, useWindowDimensions, View } from 'react-native';
import bannerImage from '../../assets/banners/presets.webp';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { GRID_GUTTER, useCardGrid } from '../../components/useCardGrid';
import { PRESET_CATEGORIES } from '../../presets/categories';
import type { PresetFilter } from '../../presets/sections';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const FILTERS: PresetFilter[] = ['All', 'Favourites', ...PRESET_CATEGORIES];

/** In a narrower window, the Surprise me label would squeeze the search field. */
const MIN_LABELED_BUTTON_WINDOW_WIDTH = 360;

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
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_LABELED_BUTTON_WINDOW_WIDTH;
  const SurpriseButton = isCompact ? IconButton : Button;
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
        <SurpriseButton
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

const useStyles = createThemedStyles(({ surfaces }) => ({
  header: { gap: GRID_GUTTER, paddingHorizontal: GRID_GUTTER / 2 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchField: { flex: 1 },
  surpriseButton: surfaces.control,
  chips: { flexDirection: 'row', gap: SPACING.sm },
}));
