import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '../theme/colors';
import type { IconName } from '../theme/iconName';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import type { RepeatableProps } from './doubleTap/GuardedPressable';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps extends RepeatableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  isRepeatable,
  style,
}: IconButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={21} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
