import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useFontScale } from '../../hooks/useFontScale';
import { createThemedStyles } from '../../theme/theme';

/** At the default text size. It fits four tiles across a 320 pt window. */
const MIN_TILE_WIDTH = 68;

interface ChoiceTileProps {
  label: string;
  accessibilityLabel: string;
  picture: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

/** A checkbox shown as a picture above its label. */
export function ChoiceTile({
  label,
  accessibilityLabel,
  picture,
  isChecked,
  onPress,
}: ChoiceTileProps) {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useFontScale();
  return (
    <PressableScale
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, { minWidth }, isChecked && styles.checkedTile]}
    >
      <View style={styles.picture}>{picture}</View>
      <AppText
        variant="captionStrong"
        color={isChecked ? 'accentText' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {isChecked && (
        <View style={styles.tick}>
          <Icon name="checkmark-circle" size={14} color="accentText" />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  tile: {
    ...surfaces.control,
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 3,
  },
  checkedTile: surfaces.selectedControl,
  picture: { height: 26, justifyContent: 'center' },
  label: { letterSpacing: -0.3 },
  tick: { position: 'absolute', top: 3, right: 3 },
}));
