import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import {
  MOTION_DEFINITIONS,
  MOTION_STYLES,
  type MotionStyle,
} from '../../../motion/registry';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import type { Rect } from '../../../utils/geometry';
import { StylePreviews, type PreviewRects } from './StylePreviews';

/** From a chip's outer edge to its picture. */
const PICTURE_INSET = SPACING.xs;
const CHIP_PICTURE_SIZES = {
  chip: MIN_TOUCH_SIZE - 2 * PICTURE_INSET,
  narrowChip: 24,
};

type Variant = keyof typeof CHIP_PICTURE_SIZES | 'tile';

/** Returns the square that the picture takes in an option at `bounds`. */
function getPictureRect(bounds: Rect, variant: Variant): Rect {
  const isTile = variant === 'tile';
  const size = isTile
    ? bounds.width - 2 * PICTURE_INSET
    : CHIP_PICTURE_SIZES[variant];
  return {
    x: bounds.x + PICTURE_INSET,
    y: bounds.y + (isTile ? PICTURE_INSET : (bounds.height - size) / 2),
    width: size,
    height: size,
  };
}

interface StylePickerProps {
  /** Null while motion is off. */
  value: MotionStyle | null;
  onChange: (style: MotionStyle) => void;
  variant: Variant;
}

export function StylePicker({ value, onChange, variant }: StylePickerProps) {
  const [optionBounds, setOptionBounds] = useState<PreviewRects>({});
  const pictureRects = Object.fromEntries(
    Object.entries(optionBounds)
      // A folded panel lays its options out with no size.
      .filter(([, bounds]) => bounds.width > 0)
      .map(([style, bounds]) => [style, getPictureRect(bounds, variant)]),
  );
  const isTile = variant === 'tile';
  const pictureStyle = isTile
    ? styles.tilePicture
    : { width: CHIP_PICTURE_SIZES[variant] };

  return (
    <View role="radiogroup" aria-label="Motion style" style={styles.row}>
      {MOTION_STYLES.map(motionStyle => (
        <View
          key={motionStyle}
          onLayout={({ nativeEvent: { layout } }) =>
            setOptionBounds(previous => ({
              ...previous,
              [motionStyle]: layout,
            }))
          }
          style={isTile ? styles.tileCell : styles.chipCell}
        >
          <Chip
            label={MOTION_DEFINITIONS[motionStyle].label}
            isSelected={motionStyle === value}
            onPress={() => onChange(motionStyle)}
            picture={<View style={pictureStyle} />}
            style={[styles.option, styles[variant]]}
          />
        </View>
      ))}
      <StylePreviews rects={pictureRects} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
  },
  chipCell: { flexGrow: 1 },
  tileCell: { flex: 1 },
  option: {
    justifyContent: 'flex-start',
    paddingHorizontal: PICTURE_INSET - 1,
  },
  chip: { gap: SPACING.sm },
  narrowChip: { gap: 3 },
  tile: {
    flexDirection: 'column',
    gap: SPACING.sm,
    paddingTop: PICTURE_INSET - 1,
    paddingBottom: SPACING.sm,
  },
  tilePicture: { width: '100%', aspectRatio: 1 },
});
