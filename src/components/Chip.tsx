import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconName } from '../theme/iconName';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Drawn before the label, for choices that an icon cannot show. */
  picture?: ReactNode;
  /** Sets the label as a caption. */
  isDense?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One option of a single choice. Its parent view has the role `radiogroup`. */
export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  picture,
  isDense,
  disabled,
  style,
}: ChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'accentText' : 'text';

  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {picture}
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText
        variant={isDense ? 'captionStrong' : 'strong'}
        color={contentColor}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  chip: {
    ...surfaces.control,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  selected: surfaces.selectedControl,
}));
