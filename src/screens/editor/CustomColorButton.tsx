import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

interface CustomColorButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** Opens the colour picker from a row of swatch buttons, and has their shape. */
export function CustomColorButton({ label, onPress }: CustomColorButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        <Icon name="eyedrop" size={18} color="accentText" />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
}));
