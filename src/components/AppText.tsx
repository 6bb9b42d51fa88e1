import { useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { CompactFontScaleContext } from '../theme/compactFontScale';
import { useTheme } from '../theme/theme';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../theme/tokens';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Limits the system's text size, for a space that cannot grow. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCompact,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const compactFontScale = useContext(CompactFontScaleContext);
  const isTitle = variant === 'display' || variant === 'title';
  const maxFontScale = isTitle ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? compactFontScale : maxFontScale}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
