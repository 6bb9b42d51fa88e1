import { View } from 'react-native';
import { formatColorText } from '../../../color/colorText';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ColorChip } from '../../../components/ColorChip';
import { PressableScale } from '../../../components/PressableScale';
import { SectionHeader } from '../../../components/SectionHeader';
import { createThemedStyles } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { formatCount } from '../../../utils/format';
import { LockSwatchButton, RemoveSwatchButton } from './swatchControls';
import { formatSwatchLabel, type SwatchListProps } from './swatchListProps';

/** One row per swatch, with its value and both of its actions. */
export function SwatchList({ palette, onEdit, onAdd }: SwatchListProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <SectionHeader
        icon="color-palette"
        title="Palette"
        caption={formatCount(palette.length, 'swatch', 'swatches')}
      />
      <View>
        {palette.map((swatch, index) => (
          <View key={index} style={[styles.row, index > 0 && styles.divided]}>
            <PressableScale
              aria-label={formatSwatchLabel(swatch, index)}
              onPress={() => onEdit(index)}
              style={styles.swatch}
            >
              <ColorChip color={swatch} />
              <AppText variant="readout">{formatColorText(swatch)}</AppText>
            </PressableScale>
            <LockSwatchButton
              swatchIndex={index}
              isLocked={swatch.locked === true}
            />
            <RemoveSwatchButton swatchIndex={index} />
          </View>
        ))}
      </View>
      <Button icon="add" label="Add swatch" onPress={onAdd} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  swatch: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
}));
