import type { ReactNode } from 'react';
import { Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { FONT_FAMILY } from '../../../theme/tokens';
import type { Rect } from '../../../utils/geometry';
import type { TextAlignment } from './sceneProps';

/** Line height and letter spacing are multiples of the font size. */
const VARIANTS = {
  clock: { fontFamily: FONT_FAMILY.semibold, leading: 1.05, tracking: -0.035 },
  title: { fontFamily: FONT_FAMILY.display, leading: 1.08, tracking: -0.03 },
  strong: { fontFamily: FONT_FAMILY.semibold, leading: 1.3, tracking: 0 },
  body: { fontFamily: FONT_FAMILY.medium, leading: 1.35, tracking: 0 },
};

interface SceneTextProps {
  variant: keyof typeof VARIANTS;
  fontSize: number;
  color: string;
  alignment?: TextAlignment;
  children: string;
}

/** Text that is part of a picture, so it scales with the artwork and not with the system setting. */
export function SceneText({
  variant,
  fontSize,
  color,
  alignment = 'left',
  children,
}: SceneTextProps) {
  const { fontFamily, leading, tracking } = VARIANTS[variant];
  return (
    <Text
      allowFontScaling={false}
      style={{
        color,
        fontFamily,
        fontSize,
        lineHeight: fontSize * leading,
        letterSpacing: fontSize * tracking,
        textAlign: alignment,
      }}
    >
      {children}
    </Text>
  );
}

interface MeasuredTextProps {
  onLayout: (textRect: Rect) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The text whose contrast is measured. Its parent must fill the artwork. */
export function MeasuredText({ onLayout, style, children }: MeasuredTextProps) {
  return (
    <View
      accessible
      role="img"
      aria-label="Sample text"
      onLayout={event => {
        const { x, y, width, height } = event.nativeEvent.layout;
        onLayout({ x, y, width, height });
      }}
      style={style}
    >
      {children}
    </View>
  );
}
