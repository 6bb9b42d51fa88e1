import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { NamedPalette } from '../../color/types';
import { AppText } from '../../components/AppText';
import { PaletteBar } from '../../components/PaletteBar';
import { PressableScale } from '../../components/PressableScale';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { ArtworkButton } from '../ArtworkButton';

const SLIM_BAR_HEIGHT = 10;

interface PaletteTileProps {
  palette: NamedPalette;
  isSelected: boolean;
  preview?: ReactNode;
  onPress: () => void;
  /** Absent for a bundled palette. */
  onEdit?: () => void;
}

export function PaletteTile({
  palette,
  isSelected,
  preview,
  onPress,
  onEdit,
}: PaletteTileProps) {
  const styles = useStyles();
  const { name, colors } = palette;
  return (
    <View>
      <PressableScale
        aria-label={`${name}, ${formatCount(colors.length, 'colour')}${isSelected ? ', in use' : ''}`}
        onPress={onPress}
        onLongPress={onEdit}
        style={[styles.tile, isSelected && styles.selected]}
      >
        {preview}
        <View aria-hidden>
          <PaletteBar
            colors={colors}
            height={preview ? SLIM_BAR_HEIGHT : undefined}
          />
        </View>
        <AppText
          variant="captionStrong"
          color={isSelected ? 'accentText' : 'text'}
          numberOfLines={2}
          isCompact
          style={styles.name}
        >
          {name}
        </AppText>
      </PressableScale>
      {onEdit && (
        <ArtworkButton
          icon="ellipsis-horizontal"
          label={`Edit ${name}`}
          onPress={onEdit}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  tile: {
    gap: SPACING.xs,
    padding: 3,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: surfaces.selectedControl,
  name: { textAlign: 'center' },
}));
