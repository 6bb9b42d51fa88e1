import { View } from 'react-native';
import {
  ASPECT_RATIO_VALUES,
  ASPECT_RATIOS,
  type AspectRatio,
} from '../document/aspectRatio';
import { createThemedStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { fitAspectInside } from '../utils/geometry';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const SHAPE_BOUNDS = { width: 32, height: 26 };

interface AspectRatioPickerProps {
  value: AspectRatio;
  onChange: (aspectRatio: AspectRatio) => void;
}

export function AspectRatioPicker({ value, onChange }: AspectRatioPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Aspect ratio" style={styles.row}>
      {ASPECT_RATIOS.map(ratio => {
        const isSelected = ratio === value;
        return (
          <PressableScale
            key={ratio}
            role="radio"
            aria-label={ratio}
            aria-checked={isSelected}
            onPress={() => onChange(ratio)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View style={styles.shapeBounds}>
              <View
                style={[
                  styles.shape,
                  isSelected && styles.selectedShape,
                  fitAspectInside(ASPECT_RATIO_VALUES[ratio], SHAPE_BOUNDS),
                ]}
              />
            </View>
            <AppText
              variant="captionStrong"
              color={isSelected ? 'accentText' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {ratio}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  row: { flexDirection: 'row', gap: 5 },
  option: {
    ...surfaces.control,
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  selectedOption: surfaces.selectedControl,
  shapeBounds: {
    ...SHAPE_BOUNDS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: { borderRadius: 4, borderWidth: 1.5, borderColor: colors.textMuted },
  selectedShape: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentText,
  },
}));
