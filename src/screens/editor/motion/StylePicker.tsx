import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../../../components/Chip';
import {
  MOTION_DEFINITIONS,
  MOTION_STYLES,
  type MotionStyle,
} from '../../../motion/registry';
import { SPACING } from '../../../theme/tokens';
import { StyleAnimation } from './StyleAnimation';

const PICTURE_SIZES = { chip: 20, tile: 60 };

interface StylePickerProps {
  /** Null while motion is off. */
  value: MotionStyle | null;
  onChange: (style: MotionStyle) => void;
  variant: keyof typeof PICTURE_SIZES;
}

export function StylePicker({ value, onChange, variant }: StylePickerProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <View role="radiogroup" aria-label="Motion style" style={styles.row}>
      {MOTION_STYLES.map(motionStyle => {
        const { label, icon } = MOTION_DEFINITIONS[motionStyle];
        const isSelected = motionStyle === value;
        return (
          <Chip
            key={motionStyle}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange(motionStyle)}
            icon={isMotionReduced ? icon : undefined}
            picture={
              !isMotionReduced && (
                <StyleAnimation
                  motionStyle={motionStyle}
                  size={PICTURE_SIZES[variant]}
                  color={isSelected ? 'accentText' : 'textMuted'}
                />
              )
            }
            style={styles[variant]}
          />
        );
      })}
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
  chip: { flexGrow: 1, gap: 5, paddingHorizontal: SPACING.xs },
  tile: {
    flex: 1,
    flexDirection: 'column',
    gap: 10,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
