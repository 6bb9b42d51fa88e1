import { useLayoutEffect, useState, type ReactNode } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../theme/iconName';
import { createThemedStyles, useTheme } from '../theme/theme';
import { FONT_FAMILY, MAX_FONT_SCALE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** Leaves the label to screen readers, where an icon or placeholder names the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Shown at the end of the field. */
  accessory?: ReactNode;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  accessory,
  errorMessage,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // In an overlay, `value` arrives one commit after the keystroke. A phone's input
  // would revert to the old text in between, losing the caret and any composition.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useLayoutEffect(() => setPendingText(null), [pendingText]);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          errorMessage !== undefined && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          value={pendingText ?? value}
          onChangeText={text => {
            setPendingText(text);
            onChangeText?.(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="captionStrong"
          color="danger"
        >
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  field: { gap: 6 },
  box: {
    ...surfaces.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 12,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    // Overlaps the box's border, so that its full height is the touch target.
    marginVertical: -1,
    paddingLeft: 0,
    paddingRight: 12,
    paddingVertical: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
