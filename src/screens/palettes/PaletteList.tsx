import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUNDLED_PALETTES } from '../../color/bundledPalettes';
import { areColorListsEqual } from '../../color/equality';
import type { Color, NamedPalette } from '../../color/types';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SPACING } from '../../theme/tokens';
import { EditPaletteSheet } from './EditPaletteSheet';
import { PaletteTile } from './PaletteTile';
import { useSavedPalettes } from './useSavedPalettes';

interface PaletteListProps {
  /** A palette with exactly these colours is marked as in use. */
  selectedColors: Color[];
  /** Draws a picture above a palette's colours. */
  renderPreview?: (colors: Color[]) => ReactNode;
  onSelect: (palette: NamedPalette) => void;
}

/** The saved palettes, which can be renamed and deleted here, then the bundled ones. */
export function PaletteList({
  selectedColors,
  renderPreview,
  onSelect,
}: PaletteListProps) {
  const savedPalettes = useSavedPalettes();
  const wideCellStyle = useIsShortWindow() ? styles.sixth : styles.quarter;
  const cellStyle = useIsWideLayout() ? wideCellStyle : styles.third;
  const [editedPalette, setEditedPalette] = useState<NamedPalette | null>(null);

  const renderGrid = (
    palettes: NamedPalette[],
    onEdit?: (palette: NamedPalette) => void,
  ) => (
    <View style={styles.grid}>
      {palettes.map(palette => (
        <View key={palette.id} style={cellStyle}>
          <PaletteTile
            palette={palette}
            isSelected={areColorListsEqual(palette.colors, selectedColors)}
            preview={renderPreview?.(palette.colors)}
            onPress={() => onSelect(palette)}
            onEdit={onEdit && (() => onEdit(palette))}
          />
        </View>
      ))}
    </View>
  );

  return (
    <>
      {savedPalettes.length > 0 && (
        <View style={styles.section}>
          <SectionHeader icon="bookmark" title="Your palettes" />
          {renderGrid(savedPalettes, setEditedPalette)}
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader icon="color-palette" title="Built in" />
        {renderGrid(BUNDLED_PALETTES)}
      </View>
      {editedPalette && (
        <EditPaletteSheet
          palette={editedPalette}
          onClose={() => setEditedPalette(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    marginHorizontal: -SPACING.xs,
  },
  third: { width: '33.3%' },
  quarter: { width: '25%' },
  sixth: { width: '16.6%' },
});
