import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

interface ViewButtonProps {
  label: string;
  hasLabel: boolean;
  accessibilityLabel: string;
  picture: ReactNode;
  /** True when the presets are not shown as designed. */
  isActive: boolean;
  onPress: () => void;
}

/** Opens the library's shape or colour sheet, and pictures the current choice. */
export function ViewButton({
  label,
  hasLabel,
  accessibilityLabel,
  picture,
  isActive,
  onPress,
}: ViewButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[styles.button, isActive && styles.active]}
    >
      <View aria-hidden>{picture}</View>
      {hasLabel && (
        <AppText variant="strong" color={isActive ? 'accentText' : 'text'}>
          {label}
        </AppText>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  button: {
    ...surfaces.control,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  active: surfaces.selectedControl,
}));
