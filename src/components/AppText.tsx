import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../theme/tokens';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
