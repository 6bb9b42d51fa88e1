import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorRole } from '../theme/colors';
import type { IconName } from '../theme/iconName';
import { createThemedStyles, useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { RepeatableProps } from './doubleTap/GuardedPressable';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

export type ButtonVariant = 'primary' | 'secondary' | 'danger';

const CONTENT_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
};

interface ButtonProps extends RepeatableProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessibilityLabel,
  disabled,
  isRepeatable,
  isBusy,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];

  return (
    <PressableScale
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="strong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  button: {
    ...surfaces.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.control },
  danger: { backgroundColor: colors.dangerTint },
}));
