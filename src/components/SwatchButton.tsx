import { View } from 'react-native';
import type { Swatch } from '../document/types';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { ColorChip } from './ColorChip';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface SwatchButtonProps {
  swatch: Swatch;
  /** Read by screen readers. */
  label: string;
  /** When given, the button is one option of a `radiogroup`. */
  isSelected?: boolean;
  onPress: () => void;
}

export function SwatchButton({
  swatch,
  label,
  isSelected,
  onPress,
}: SwatchButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={swatch.locked ? `${label}, locked` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <ColorChip color={swatch} />
      {swatch.locked && (
        <View style={styles.lockBadge}>
          <Icon name="lock-closed" size={10} color="onAccent" />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accentText },
  lockBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 4,
    borderRadius: 10,
    backgroundColor: colors.bar,
  },
}));
