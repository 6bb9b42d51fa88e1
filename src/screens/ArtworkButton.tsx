import { View } from 'react-native';
import type { IconName } from '../theme/iconName';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';

interface ArtworkButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

/** A small round button in the top right corner of a picture, legible on any colour. */
export function ArtworkButton({
  icon,
  label,
  isActive,
  onPress,
}: ArtworkButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.disc, isActive && styles.activeDisc]}>
        <Icon
          name={icon}
          size={16}
          color={isActive ? 'artworkDark' : 'artworkLight'}
        />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    padding: 5,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.artworkScrim,
  },
  activeDisc: { backgroundColor: colors.artworkLight },
}));
