import { View } from 'react-native';
import type { Color } from '../../color/types';
import { ColorChip } from '../../components/ColorChip';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

interface CustomColorButtonProps {
  /** Read by screen readers. */
  label: string;
  /** When given, the button shows this colour and is marked as selected. */
  color?: Color;
  onPress: () => void;
}

/** Opens the colour picker from a row of swatch buttons, and has their shape. */
export function CustomColorButton({
  label,
  color,
  onPress,
}: CustomColorButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={color ? `${label}, selected` : label}
      onPress={onPress}
      style={[styles.target, color && styles.selected]}
    >
      {color && <ColorChip color={color} />}
      <View style={[styles.disc, color && styles.badge]}>
        <Icon name="eyedrop" size={color ? 12 : 18} color="accentText" />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accentText },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: SPACING.lg,
    height: SPACING.lg,
  },
}));
