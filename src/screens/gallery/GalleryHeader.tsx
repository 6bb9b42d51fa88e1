import { StyleSheet, View } from 'react-native';
import bannerImage from '../../assets/banners/gallery.webp';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { GRID_GUTTER } from '../../components/useCardGrid';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { formatCount } from '../../utils/format';
import { OpenFileButton } from '../document/OpenFileButton';

const MIN_SEARCHABLE_COUNT = 9;
/** At the default text size. */
const MIN_BUTTON_WIDTH = 104;

interface GalleryHeaderProps {
  projectCount: number;
  searchQuery: string;
  onSearch: (query: string) => void;
  onNew: () => void;
}

function formatSubtitle(projectCount: number): string {
  return projectCount === 0
    ? 'Mesh gradient studio'
    : `${formatCount(projectCount, 'design')} on this device`;
}

export function GalleryHeader({
  projectCount,
  searchQuery,
  onSearch,
  onNew,
}: GalleryHeaderProps) {
  const isWide = useIsWideLayout();
  const fontScale = useFontScale();
  const buttonStyle = isWide
    ? styles.wideButton
    : { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  const hasSearch = projectCount >= MIN_SEARCHABLE_COUNT || searchQuery !== '';

  return (
    <View style={styles.header}>
      <Banner
        title="Huefold"
        subtitle={formatSubtitle(projectCount)}
        image={bannerImage}
      />
      <View style={[styles.controls, isWide && styles.row]}>
        <View style={styles.row}>
          <Button
            label="New"
            icon="add"
            variant="primary"
            onPress={onNew}
            style={buttonStyle}
          />
          <OpenFileButton style={buttonStyle} />
        </View>
        {hasSearch && (
          <SearchField
            label="Search designs"
            placeholder="Search by name"
            query={searchQuery}
            onChange={onSearch}
            style={isWide && styles.fill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: GRID_GUTTER,
    paddingHorizontal: GRID_GUTTER / 2,
    paddingBottom: GRID_GUTTER / 2,
  },
  controls: { gap: GRID_GUTTER },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GUTTER },
  fill: { flex: 1 },

  wideButton: { minWidth: 180 },
});
