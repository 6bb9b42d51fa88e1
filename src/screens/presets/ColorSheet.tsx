import { View } from 'react-native';
import { BUNDLED_PALETTES } from '../../color/bundledPalettes';
import { areColorListsEqual } from '../../color/equality';
import type { Color } from '../../color/types';
import { Button } from '../../components/Button';
import { PaletteBar } from '../../components/PaletteBar';
import { Sheet } from '../../components/Sheet';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { KeepPaletteButton } from '../palettes/KeepPaletteButton';
import { PaletteList } from '../palettes/PaletteList';
import { useSavedPalettes } from '../palettes/useSavedPalettes';

const PANEL_WIDTH = 600;

interface ColorSheetProps {
  colors: Color[] | null;
  onSelect: (colors: Color[] | null) => void;
  onPaste: () => void;
  onClose: () => void;
}

export function ColorSheet({
  colors,
  onSelect,
  onPaste,
  onClose,
}: ColorSheetProps) {
  const styles = useStyles();
  const listedPalettes = [...useSavedPalettes(), ...BUNDLED_PALETTES];
  const isUnsaved =
    colors !== null &&
    !listedPalettes.some(palette => areColorListsEqual(palette.colors, colors));

  return (
    <Sheet
      title="Presets in your colours"
      panelWidth={PANEL_WIDTH}
      onClose={onClose}
    >
      <View style={styles.row}>
        <Button
          icon={colors ? 'refresh-outline' : 'checkmark'}
          label="As designed"
          accessibilityLabel={colors ? undefined : 'As designed, in use'}
          onPress={() => onSelect(null)}
          style={[styles.fill, !colors && styles.selected]}
        />
        <Button
          icon="clipboard-outline"
          label="Paste"
          onPress={onPaste}
          style={styles.fill}
        />
      </View>
      {isUnsaved && (
        <View style={styles.row}>
          <View style={styles.fill}>
            <PaletteBar colors={colors} height={MIN_TOUCH_SIZE} />
          </View>
          <KeepPaletteButton colors={colors} suggestedName="My colours" />
        </View>
      )}
      <PaletteList
        selectedColors={colors ?? []}
        onSelect={palette => onSelect(palette.colors)}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fill: { flexGrow: 1 },
  selected: surfaces.selectedControl,
}));
